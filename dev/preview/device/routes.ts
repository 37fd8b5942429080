/** The routes that the Vite plugin serves for the preview's device. */
export const FILES_ROUTE = '/device/files';
export const PDF_PAGES_ROUTE = '/device/pdf-pages';
