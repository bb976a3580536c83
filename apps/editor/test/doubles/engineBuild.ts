export const pageHtml = '<!doctype html><title>engine</title>';

export const assets = { 'sans.woff2': 1 };
