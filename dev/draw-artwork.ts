import sharp from "sharp";

const INK = "#10232B";

type SceneColors = { sun: string; headland: string; sea: string; swell: string };

// A phone shows the middle 400 units of the scene. Wide screens show all of it.
function drawScene({ sun, headland, sea, swell }: SceneColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1600 400" width="4000" height="1000">
    <circle cx="698" cy="116" r="46" fill="${sun}"/>
    <path fill="${headland}" d="M752 132C790 112 812 80 832 62C846 50 854 70 864 68C880 64 888 4 906 4
      C926 4 936 66 968 92C1000 116 1040 96 1080 78C1130 56 1160 100 1220 104C1290 108 1320 44 1360 40
      L1430 38C1470 40 1500 92 1600 104V134H752Z"/>
    <path fill="${headland}" d="M190 133C215 108 245 104 275 133ZM300 133C330 96 372 100 410 133Z"/>
    <rect y="132" width="1600" height="268" fill="${sea}"/>
    <path fill="${swell}" d="M0 188q55 -22 110 0${"t110 0".repeat(14)}V400H0Z"/>
  </svg>`;
}

function drawMark(color: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none"
      stroke="${color}" stroke-width="52" stroke-linecap="round" stroke-linejoin="round">
    <path d="M252 596C400 596 392 304 596 304C668 304 722 346 738 404C660 376 586 420 586 490C586 560 660 596 772 596"/>
    <path d="M252 724H772"/>
  </g>`;
}

function drawTile(cornerRadius: number): string {
  return `<linearGradient id="accent" x2="1" y2="0.4">
      <stop stop-color="#F08A3C"/><stop offset="0.55" stop-color="#F7B04A"/><stop offset="1" stop-color="#FBCB7E"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#accent)"/>`;
}

function wrapSquare(content: string, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${size}" height="${size}">${content}</svg>`;
}

const SVG_BY_NAME = {
  "scene-light": drawScene({
    sun: "#F8D190",
    headland: "#BDD9D7",
    sea: "#B4DBDC",
    swell: "#96CCD2",
  }),
  "scene-dark": drawScene({
    sun: "#5F5233",
    headland: "#123640",
    sea: "#0E2F39",
    swell: "#0A242C",
  }),
  icon: wrapSquare(drawTile(0) + drawMark(INK, 1), 1024),
  logo: wrapSquare(drawTile(290) + drawMark(INK, 1), 512),
  "adaptive-icon": wrapSquare(drawMark(INK, 0.75), 1024),
  "notification-icon": wrapSquare(drawMark("#FFFFFF", 1.6), 96),
};

for (const [name, svg] of Object.entries(SVG_BY_NAME)) {
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
