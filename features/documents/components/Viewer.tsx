// A phone has no view that draws a PDF inside a screen, so the document opens over it.
export { ViewerLink as Viewer } from './ViewerLink';
