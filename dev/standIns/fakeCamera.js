/** What the stand-in camera sees: a letter on a table. */
export const CAMERA_SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2250" height="3000" viewBox="0 0 300 400">
<rect width="300" height="400" fill="#7a5c43"/>
<g transform="rotate(-1.5 150 200)" font-family="Helvetica, Arial, sans-serif" font-size="8" fill="#222">
<rect x="26" y="22" width="248" height="354" fill="#f7f5ef"/>
<text x="46" y="58" font-size="13" font-weight="bold">Sample letter</text>
<text x="46" y="92">4 January 2027</text>
<text x="46" y="126" font-size="10" font-weight="bold">We have reviewed your child maintenance</text>
<text x="46" y="148">The amount is now £92.31 a week.</text>
<text x="46" y="162">If you think this is wrong, tell us within 30 days.</text>
<path d="M46 190h205M46 204h190M46 218h200M46 232h120M46 260h205M46 274h180M46 288h90M46 330h60" stroke="#c9c6bd" stroke-width="4"/>
</g></svg>`;

/** Stands in for the `camera` adapter. `capturePhotoBytes` feeds the stand-in preview. */
export function createFakeCamera(capturePhotoBytes) {
  const camera = {
    /** The user's answer to the system's permission question. */
    willGrantPermission: true,
    isAvailable: true,
    capturePhotoBytes,
    requestPermission: async () => camera.willGrantPermission,
  };
  return camera;
}
