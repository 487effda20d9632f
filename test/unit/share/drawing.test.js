import { sampleJournal } from '../../../dev/sample/sampleJournal';
import { IMAGE_SIZES } from '../../../src/domain/share/look';
import { timelineOf } from '../../../src/domain/video/timeline';
import { centredIn } from '../../../src/drawing/box';
import { aJournal, aPerfume } from '../../support/records';
import { loadDrawing } from '../../support/skia';
import { crowdedJournal, crowdedPerfumes } from './crowdedJournal';
import { postersOf } from './postersOf';

jest.setTimeout(30_000);

let drawing;

beforeAll(async () => {
  drawing = await loadDrawing();
});

const SLACK_BEFORE = { left: 0, centre: 0.5, right: 1 };

/** Draws with the real pen, and notes where each piece of text ends up. */
function textOn(poster, ratio) {
  const { Skia, penFor, drawPoster, fonts } = drawing;
  const surface = Skia.Surface.Make(1, 1);
  const pen = penFor(surface.getCanvas(), fonts);
  const pieces = [];

  function text(words, box, { align = 'left', ...lettering }) {
    const size = pen.text(words, box, { align, ...lettering });
    const left = box.x + (box.width - size.width) * SLACK_BEFORE[align];
    const top = centredIn(box, size).y;
    pieces.push({
      words,
      left,
      top,
      right: left + size.width,
      bottom: top + size.height,
    });
    return size;
  }
  drawPoster({ ...pen, text }, poster, { theme: 'light', ratio });
  surface.dispose();
  return pieces;
}

const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

const bare = aPerfume();
const posterOf = perfume =>
  postersOf(aJournal({ perfumes: [perfume] }), perfume.id).perfume;
const pngOf = (perfume, look, scale) =>
  drawing.renderPng(drawing.fonts, posterOf(perfume), look, scale);

describe.each([
  ['square', 1080],
  ['portrait', 1350],
  ['story', 1920],
])('a %s image', (ratio, height) => {
  test(`is a PNG of 1080 by ${height}`, () => {
    const png = Buffer.from(pngOf(bare, { theme: 'paper', ratio }), 'base64');

    expect(png.toString('ascii', 1, 4)).toBe('PNG');
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
      1080,
      height,
    ]);
  });

  test.each([
    [
      'a journal at every limit',
      () => postersOf(crowdedJournal, crowdedPerfumes[1].id, { prices: true }),
    ],
    [
      'a journal with nothing in it',
      () => postersOf(aJournal({ perfumes: [bare] }), bare.id),
    ],
    [
      'a quiz at every limit',
      () => timelineOf('quiz', [crowdedPerfumes[2]]).map(scene => scene.poster),
    ],
  ])('of %s keeps its text apart and on the page', (_, posters) => {
    const sheet = IMAGE_SIZES[ratio];
    for (const poster of Object.values(posters())) {
      const pieces = textOn(poster, ratio);
      const astray = pieces.filter(
        piece =>
          !(piece.left >= 0 && piece.right <= sheet.width) ||
          !(piece.top >= 0 && piece.bottom <= sheet.height) ||
          pieces.some(other => other !== piece && overlap(piece, other)),
      );

      expect(pieces.map(piece => piece.words)).toContain(poster.title);
      expect(astray).toEqual([]);
    }
  });

  test('of an everyday journal has no text too small to read', () => {
    const sample = sampleJournal('2026-05-19');
    const posters = postersOf(aJournal(sample), sample.perfumes[0].id, {
      prices: true,
    });
    const tiny = Object.values(posters)
      .flatMap(poster => textOn(poster, ratio))
      .filter(
        ({ words, top, bottom }) => words.length > 1 && bottom - top < 24,
      );

    expect(tiny).toEqual([]);
  });

  test('accounts for all 30 notes of a layer', () => {
    const { words } = textOn(posterOf(crowdedPerfumes[0]), ratio).find(piece =>
      piece.words.startsWith('note 0'),
    );
    const [, shown, more] = words.match(/^(.*) \+(\d+)\smore$/);

    expect(shown.split(', ').length + Number(more)).toBe(30);
  });
});

test('Japanese text is drawn in its own letters, not as empty boxes', () => {
  const named = name =>
    pngOf(
      aPerfume({ name, scentTypes: ['Woody'] }),
      { theme: 'dark', ratio: 'square' },
      0.25,
    );

  expect(named('白檀')).toBe(named('白檀'));
  expect(named('白檀')).not.toBe(named('沈香'));
});
