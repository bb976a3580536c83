import { parseTemplateDraft, type Template, type TemplateDraft } from '@video-stamp/model';

export type TemplateColumns = {
  name: string;
  layers_json: string;
  background: string;
  bg_colors: string;
  placement_json: string;
  preview_uri: string;
  created_at: number;
  updated_at: number;
};

export type AssetColumns = { template_id: string; local_uri: string; width: number; height: number };

export const draftColumns = ({ name, design, placement }: TemplateDraft): Partial<TemplateColumns> => ({
  name,
  layers_json: JSON.stringify(design.layers),
  background: design.background,
  bg_colors: JSON.stringify(design.bgColors),
  placement_json: JSON.stringify(placement),
});

/** Throws for a row that is damaged, or that a later version of the app wrote. */
export const readTemplate = (columns: TemplateColumns & { id: string }): Template => ({
  ...parseTemplateDraft({
    name: columns.name,
    design: {
      layers: JSON.parse(columns.layers_json) as unknown,
      background: columns.background,
      bgColors: JSON.parse(columns.bg_colors) as unknown,
    },
    placement: JSON.parse(columns.placement_json),
  }),
  id: columns.id,
  previewUri: columns.preview_uri,
  createdAt: columns.created_at,
  updatedAt: columns.updated_at,
});
