/** The detail stack is hidden on this route, so the layout shows the canvas alone. */
export default function CanvasRoute(): null {
  return null;
}
