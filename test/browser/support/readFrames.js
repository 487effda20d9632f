/**
 * Decodes a video in the page and says which of `phrases` each frame shows, top
 * to bottom. A line of light text is matched with Chromium's own lettering.
 */
export const readFrames = (page, mp4, seconds, phrases) =>
  page.evaluate(readInPage, {
    base64: mp4.toString('base64'),
    seconds,
    phrases,
  });

async function readInPage({ base64, seconds, phrases }) {
  const [WIDTH, HEIGHT] = [1080, 1920];
  const [ACROSS, DOWN] = [48, 6];
  const context = new OffscreenCanvas(WIDTH, HEIGHT).getContext('2d', {
    willReadFrequently: true,
  });

  /** How a line's ink is spread over a coarse grid, whatever its size. */
  function shapeOf(rows) {
    const left = Math.min(...rows.map(row => row[0]));
    const width = Math.max(...rows.map(row => row.at(-1))) - left + 1;
    const cells = Array(ACROSS * DOWN).fill(0);
    rows.forEach((row, y) => {
      const start = Math.floor((y * DOWN) / rows.length) * ACROSS;
      row.forEach(
        x => cells[start + Math.floor(((x - left) * ACROSS) / width)]++,
      );
    });
    const length = Math.hypot(...cells);
    return cells.map(cell => cell / length);
  }

  function linesDrawnBy(draw) {
    context.reset();
    draw();
    const { data } = context.getImageData(0, 0, WIDTH, HEIGHT);
    const columns = [...Array(WIDTH).keys()];
    const lines = [[]];
    for (let y = 0; y < HEIGHT; y++) {
      const lit = columns.filter(x => data[4 * (y * WIDTH + x) + 1] > 180);
      if (lit.length > 0) {
        lines.at(-1).push(lit);
      } else {
        lines.push([]);
      }
    }
    return lines.filter(rows => rows.length > DOWN).map(shapeOf);
  }

  const known = phrases.flatMap(phrase =>
    ['96px PlayfairDisplay-SemiBold', '46px Roboto'].flatMap(font =>
      linesDrawnBy(() => {
        Object.assign(context, { font, fillStyle: 'white' });
        context.fillText(phrase, 20, 200);
      }).map(shape => ({ phrase, shape })),
    ),
  );
  const likeness = (a, b) => a.reduce((sum, cell, n) => sum + cell * b[n], 0);
  const read = line =>
    known.find(({ shape }) => likeness(line, shape) > 0.9)?.phrase ?? [];

  const video = document.createElement('video');
  video.src = `data:video/mp4;base64,${base64}`;
  const frames = [];
  for (const second of seconds) {
    await new Promise(resolve =>
      Object.assign(video, { onseeked: resolve, currentTime: second }),
    );
    frames.push(
      linesDrawnBy(() => context.drawImage(video, 0, 0)).flatMap(read),
    );
  }
  return frames;
}
