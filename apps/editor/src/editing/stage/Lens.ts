import {
  FIT,
  keepInView,
  MAX_ZOOM,
  toggleZoom,
  visibleRegion,
  WHOLE,
  type Point,
  type Region,
  type Viewport,
  type Zoom,
} from '@video-stamp/model';
import { compareStructural, makeAutoObservable, observableRef } from 'mobx';

/** The zooms for which a picture is decoded. They are few, since the engine keeps a copy for each. */
const DETAILS = [1, 2.5];

/** How a photo is being looked at. None of this is part of its edit. */
export class Lens {
  /** The zoom at which the stage is laid out. It catches up with `live` when the fingers lift. */
  rest: Zoom = FIT;
  live: Zoom = FIT;
  comparing = false;
  touched = false;
  viewport: Viewport | null = null;

  constructor(private readonly editor: { moving: boolean }) {
    makeAutoObservable<this, 'editor'>(
      this,
      { editor: false, rest: observableRef, live: observableRef, viewport: false },
      { autoBind: true },
    );
  }

  /** A slider needs quick answers more than sharp ones. A finger on the picture needs to see where it is. */
  get detail(): number {
    if (this.editor.moving && !this.touched) return 1;
    return DETAILS.find((detail) => detail >= this.rest.scale) ?? MAX_ZOOM;
  }

  visible(): Region {
    return this.viewport ? visibleRegion(this.rest, this.viewport) : WHOLE;
  }

  layOut(viewport: Viewport): void {
    this.viewport = viewport;
    const kept = keepInView(this.rest, viewport);
    // The stage calls this whenever it renders, and renders whenever the zoom is set.
    if (!compareStructural(kept, this.rest)) this.rest = this.live = kept;
  }

  touch(): void {
    this.touched = true;
  }

  follow(zoom: Zoom): void {
    this.live = zoom;
  }

  settle(): void {
    this.rest = this.live;
    this.touched = false;
  }

  toggle(at: Point): void {
    if (this.viewport) this.rest = this.live = toggleZoom(this.rest, at, this.viewport);
  }

  fit(): void {
    this.rest = this.live = FIT;
  }

  compare(on: boolean): void {
    this.comparing = on;
  }
}
