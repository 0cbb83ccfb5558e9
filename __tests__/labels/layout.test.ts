import fc from 'fast-check';
import { rasterizeLabel } from '../../domain/labels/bitmap';
import {
  LABEL_ELEMENT_NAMES,
  moveElement,
  PAPER_NAMES,
  PAPERS,
  resetLayout,
  updateSettings,
} from '../../domain/labels/draft';
import { LABEL_FIELD_NAMES, mapFields } from '../../domain/labels/fields';
import {
  findOverlappingElements,
  layoutLabel,
} from '../../domain/labels/layout';
import { layoutText } from '../../domain/labels/text';
import { isBlack } from './decodeQr';
import { buildDraft, getFont, PROPERTY_OPTIONS } from './support';

const recordOf = (names, arbitrary) =>
  fc.record(Object.fromEntries(names.map(name => [name, arbitrary])));
const coordinates = fc.double({ min: -100, max: 200, noNaN: true });
const texts = fc.string({
  unit: fc.constantFrom(...'蝴蝶兰培养基WM@Åjg|1-'),
  minLength: 1,
  maxLength: 32,
  size: 'max',
});
const drafts = fc
  .record({
    fields: recordOf(LABEL_FIELD_NAMES, texts),
    layout: recordOf(
      LABEL_ELEMENT_NAMES,
      fc.record({ x: coordinates, y: coordinates }),
    ),
    settings: fc.record({
      paper: fc.constantFrom(...PAPER_NAMES),
      qrMm: fc.integer({ min: 10, max: 30 }),
      showQrCaption: fc.boolean(),
    }),
  })
  .map(buildDraft);

function getElement(draft, name) {
  return layoutLabel(draft, getFont()).elements.find(e => e.name === name);
}

function countBlackDots({ data }) {
  return data.reduce(
    (sum, byte) => sum + byte.toString(2).split('1').length - 1,
    0,
  );
}

describe('layoutLabel', () => {
  test('keeps every element 2 mm inside the paper', () => {
    fc.assert(
      fc.property(drafts, draft => {
        const { width, height, elements } = layoutLabel(draft, getFont());
        const distances = elements.flatMap(e => [
          e.x,
          e.y,
          width - e.x - e.width,
          height - e.y - e.height,
        ]);
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(16);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('clamps an element again when the paper shrinks', () => {
    const draft = buildDraft({
      settings: { paper: '60x40' },
      layout: { qr: { x: 42, y: 22 } },
    });
    const qr = getElement(updateSettings(draft, { paper: '40x30' }), 'qr');
    expect([qr.x + qr.width, qr.y + qr.height]).toEqual([304, 224]);
  });

  test('omits empty fields', () => {
    const draft = buildDraft({ fields: { stage: '', medium: '' } });
    const names = layoutLabel(draft, getFont()).elements.map(e => e.name);
    expect(names).toEqual(['productionNo', 'date', 'employeeNo', 'qr']);
  });

  test('draws the QR caption below the symbol', () => {
    const draft = buildDraft({ settings: { showQrCaption: true } });
    const { contours, qr } = getElement(draft, 'qr');
    const top = Math.min(...contours.flat().map(point => point.y));
    expect(top).toBeGreaterThan(qr.moduleCount * qr.moduleSize);
  });
});

describe('layoutText', () => {
  test('draws every glyph inside the block, however long the text', () => {
    fc.assert(
      fc.property(texts, text => {
        const block = layoutText(text, getFont(), 32, 288);
        const glyphs = [...text].map(c => getFont().getGlyph(c));
        const isInside = ({ x, y }) =>
          x >= -2 && x <= block.width + 2 && y >= 0 && y <= block.height + 0.1;

        expect(block.contours).toHaveLength(
          glyphs.flatMap(glyph => glyph.contours).length,
        );
        expect(block.contours.flat().every(isInside)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('shrinks before it wraps', () => {
    const block = layoutText('兰'.repeat(14), getFont(), 32, 288);
    expect(block).toMatchObject({ width: 280, height: 26 });
  });

  test('wraps at the smallest size', () => {
    const block = layoutText('兰'.repeat(32), getFont(), 32, 288);
    expect(block).toMatchObject({ width: 288, height: 42 });
  });
});

describe('findOverlappingElements', () => {
  const findOverlaps = draft =>
    findOverlappingElements(layoutLabel(draft, getFont()).elements);

  test.each(PAPER_NAMES)('finds none in the default %s layout', paper => {
    const settings = { paper, showQrCaption: true };
    expect(findOverlaps(buildDraft({ settings }))).toEqual([]);
  });

  test('names both elements of an overlap', () => {
    const layout = { medium: { x: 33, y: 12 } };
    expect(findOverlaps(buildDraft({ layout }))).toEqual(['medium', 'qr']);
  });

  test('counts text that touches the quiet zone of the QR code', () => {
    const layout = { medium: { x: 31, y: 24.5 }, qr: { x: 31, y: 8 } };
    expect(findOverlaps(buildDraft({ layout }))).toEqual(['medium', 'qr']);
  });
});

describe('the draft', () => {
  const layout = { qr: { x: 5, y: 5 } };

  test('ignores a move while locked', () => {
    const draft = { ...buildDraft(), locked: true };
    expect(moveElement(draft, 'qr', layout.qr)).toBe(draft);
  });

  test.each(PAPER_NAMES)('resets to the defaults of %s paper', paper => {
    const draft = resetLayout(buildDraft({ layout, settings: { paper } }));
    expect(draft.layout).toEqual(PAPERS[paper].defaultLayout);
  });

  test('adapts a default layout to a new paper', () => {
    const draft = updateSettings(buildDraft(), { paper: '60x40' });
    expect(draft.layout).toEqual(PAPERS['60x40'].defaultLayout);
  });

  test('keeps a custom layout on a new paper', () => {
    const draft = updateSettings(buildDraft({ layout }), { paper: '60x40' });
    expect(draft.layout).toContainEqual({ element: 'qr', ...layout.qr });
  });
});

describe('rasterizeLabel', () => {
  const square = (x, y, side) => [
    { x, y },
    { x: x + side, y },
    { x: x + side, y: y + side },
    { x, y: y + side },
  ];
  const rasterizeContours = contours => [
    ...rasterizeLabel({
      width: 8,
      height: 4,
      borderBoxes: [],
      elements: [{ x: 0, y: 0, contours }],
    }).data,
  ];

  test('leaves a contour of the opposite direction as a hole', () => {
    const rows = rasterizeContours([
      square(0, 0, 4),
      square(1, 1, 2).reverse(),
    ]);
    expect(rows).toEqual([0b11110000, 0b10010000, 0b10010000, 0b11110000]);
  });

  test('fills the intersection of two strokes', () => {
    const rows = rasterizeContours([square(0, 0, 3), square(1, 1, 3)]);
    expect(rows).toEqual([0b11100000, 0b11110000, 0b11110000, 0b01110000]);
  });

  test('draws the border only when it is set', () => {
    const hasBorder = border => {
      const draft = buildDraft({ settings: { border } });
      return isBlack(rasterizeLabel(layoutLabel(draft, getFont())), 4, 100);
    };
    expect([hasBorder(true), hasBorder(false)]).toEqual([true, false]);
  });

  test.each([-16, 16])('loses no ink at the largest offset, %i dots', dots => {
    const corner = { x: dots * 10, y: dots * 10 };
    const draft = buildDraft({
      fields: mapFields(() => '蝴蝶兰'),
      layout: { qr: corner, medium: { ...corner, y: 10 } },
    });
    const layout = layoutLabel(draft, getFont());
    expect(countBlackDots(rasterizeLabel(layout, { x: dots, y: dots }))).toBe(
      countBlackDots(rasterizeLabel(layout)),
    );
  });
});
