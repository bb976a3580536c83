/** The page that runs the engine in a phone's WebView. Load it with `baseUrl: 'https://localhost/'`. */
export const pageHtml: string;
