import { LABEL_FIELD_NAMES, type LabelFields } from './fields';

/** 203 dpi. */
export const DOTS_PER_MM = 8;
/** No element comes closer to an edge of the paper than this. */
export const MARGIN_MM = 2;

export const LABEL_ELEMENT_NAMES = [...LABEL_FIELD_NAMES, 'qr'] as const;
export type LabelElementName = (typeof LABEL_ELEMENT_NAMES)[number];

export const PAPER_NAMES = ['40x30', '50x30', '60x40'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

export interface Point {
  x: number;
  y: number;
}

export interface Range {
  min: number;
  max: number;
}

/** The top-left corner of an element, in millimetres from the top-left corner of the paper. */
export interface ElementPosition extends Point {
  element: LabelElementName;
}

export interface LabelSettings {
  /** The gap between labels on the roll; 0 is continuous paper. */
  gapMm: number;
  /** The upper bound of the QR code's side; modules are rounded down to whole dots. */
  qrMm: number;
  paper: PaperName;
  /** The width of the paper on screen, as a percentage of the available width. */
  previewWidth: number;
  showQrCaption: boolean;
  border: boolean;
}

export interface LabelDraft {
  fields: LabelFields;
  /** One entry for each element, in the order of `LABEL_ELEMENT_NAMES`. */
  layout: ElementPosition[];
  locked: boolean;
  settings: LabelSettings;
}

interface Paper {
  widthMm: number;
  heightMm: number;
  titleSizeDots: number;
  bodySizeDots: number;
  qrMmRange: Range;
  defaultLayout: ElementPosition[];
}

function createLayout(
  firstRowY: number,
  rowHeight: number,
  qr: Point,
): ElementPosition[] {
  const getRow = (index: number): Point => ({
    x: MARGIN_MM,
    y: firstRowY + index * rowHeight,
  });
  return [
    { element: 'productionNo', x: MARGIN_MM, y: MARGIN_MM },
    { element: 'date', ...getRow(0) },
    { element: 'stage', ...getRow(1) },
    { element: 'employeeNo', ...getRow(2) },
    { element: 'medium', ...getRow(3) },
    { element: 'qr', ...qr },
  ];
}

export const PAPERS: Record<PaperName, Paper> = {
  '40x30': {
    widthMm: 40,
    heightMm: 30,
    titleSizeDots: 30,
    bodySizeDots: 24,
    qrMmRange: { min: 10, max: 20 },
    defaultLayout: createLayout(8.5, 5, { x: 22, y: 9.5 }),
  },
  '50x30': {
    widthMm: 50,
    heightMm: 30,
    titleSizeDots: 32,
    bodySizeDots: 24,
    qrMmRange: { min: 10, max: 20 },
    defaultLayout: createLayout(8.5, 5, { x: 31, y: 9.5 }),
  },
  '60x40': {
    widthMm: 60,
    heightMm: 40,
    titleSizeDots: 42,
    bodySizeDots: 32,
    qrMmRange: { min: 10, max: 30 },
    defaultLayout: createLayout(11, 7, { x: 40, y: 17 }),
  },
};

export const GAP_MM_RANGE: Range = { min: 0, max: 10 };
export const PREVIEW_WIDTH_RANGE: Range = { min: 60, max: 100 };

export function clamp(value: number, { min, max }: Range): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function createDraft(date: string): LabelDraft {
  const paper = '50x30';
  return {
    fields: { productionNo: '', date, stage: '', employeeNo: '', medium: '' },
    layout: PAPERS[paper].defaultLayout,
    locked: false,
    settings: {
      gapMm: 2,
      qrMm: 16,
      paper,
      previewWidth: 90,
      showQrCaption: false,
      border: false,
    },
  };
}

export function moveElement(
  draft: LabelDraft,
  element: LabelElementName,
  { x, y }: Point,
): LabelDraft {
  if (draft.locked) {
    return draft;
  }
  const layout = draft.layout.map(position =>
    position.element === element ? { element, x, y } : position,
  );
  return { ...draft, layout };
}

export function resetLayout(draft: LabelDraft): LabelDraft {
  return { ...draft, layout: PAPERS[draft.settings.paper].defaultLayout };
}

function hasDefaultLayout({ layout, settings }: LabelDraft): boolean {
  const { defaultLayout } = PAPERS[settings.paper];
  return defaultLayout.every(
    ({ x, y }, index) => layout[index]?.x === x && layout[index].y === y,
  );
}

/** A default layout follows a change of paper; a custom layout is kept. */
export function updateSettings(
  draft: LabelDraft,
  changes: Partial<LabelSettings>,
): LabelDraft {
  const settings = { ...draft.settings, ...changes };
  const paper = PAPERS[settings.paper];
  return {
    ...draft,
    layout: hasDefaultLayout(draft) ? paper.defaultLayout : draft.layout,
    settings: { ...settings, qrMm: clamp(settings.qrMm, paper.qrMmRange) },
  };
}

/** A bordered label in the default layout, which shows offset, darkness and Chinese text. */
export function createTestLabel(
  settings: LabelSettings,
  date: string,
): LabelDraft {
  const { paper, gapMm } = settings;
  return {
    ...updateSettings(createDraft(date), { paper, gapMm, border: true }),
    fields: {
      productionNo: 'LANYUAN TEST',
      date,
      stage: '兰源测试页',
      employeeNo: 'ABC 0123',
      medium: '蝴蝶兰',
    },
  };
}
