import { create as createQrCode } from 'qrcode';
import {
  clamp,
  DOTS_PER_MM,
  MARGIN_MM,
  PAPERS,
  type LabelDraft,
  type LabelElementName,
  type Point,
} from './draft';
import type { LabelFieldName } from './fields';
import type { Contour, LabelFont } from './font';
import { layoutText, MIN_TEXT_SIZE_DOTS, type TextBlock } from './text';

export const QR_ERROR_CORRECTION_LEVEL = 'M';
const MIN_QR_MODULE_DOTS = 2;
/** Ink closer to the QR code than this can stop a reader from finding it. */
const QR_CLEARANCE_DOTS = DOTS_PER_MM;
const MARGIN_DOTS = MARGIN_MM * DOTS_PER_MM;
const BORDER_INSET_DOTS = 4;
const BORDER_WIDTH_DOTS = 2;

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

export interface QrSymbol {
  value: string;
  /** The offset from the element's left edge, which centres the symbol above a wider caption. */
  left: number;
  moduleCount: number;
  moduleSize: number;
  /** Row by row; 1 is black. */
  modules: Uint8Array;
}

interface ElementContent extends TextBlock {
  qr?: QrSymbol;
}

export interface LabelElement extends Box, ElementContent {
  name: LabelElementName;
}

/** Everything that is drawn on a label, in printer dots. */
export interface LabelLayout extends Size {
  elements: LabelElement[];
  borderBoxes: Box[];
}

export type LabelContent = Omit<LabelDraft, 'locked'>;

/** Returns the whole-dot position nearest to `position` that keeps `size` inside the margins of `paper`. */
export function clampToPaper(position: Point, size: Size, paper: Size): Point {
  'worklet';
  return {
    x: clamp(Math.round(position.x), {
      min: MARGIN_DOTS,
      max: paper.width - MARGIN_DOTS - size.width,
    }),
    y: clamp(Math.round(position.y), {
      min: MARGIN_DOTS,
      max: paper.height - MARGIN_DOTS - size.height,
    }),
  };
}

export function toMillimetres({ x, y }: Point): Point {
  return { x: x / DOTS_PER_MM, y: y / DOTS_PER_MM };
}

/** Returns the field whose text an element shows. */
export function getElementField(name: LabelElementName): LabelFieldName {
  return name === 'qr' ? 'productionNo' : name;
}

function translateContours(contours: Contour[], offset: Point): Contour[] {
  return contours.map(contour =>
    contour.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y })),
  );
}

function layoutQr(
  value: string,
  qrMm: number,
  caption: TextBlock,
): ElementContent {
  const { modules } = createQrCode(value, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
  });
  const moduleSize = Math.max(
    MIN_QR_MODULE_DOTS,
    Math.floor((qrMm * DOTS_PER_MM) / modules.size),
  );
  const side = modules.size * moduleSize;
  const width = Math.max(side, caption.width);
  return {
    width,
    height: side + caption.height,
    contours: translateContours(caption.contours, {
      x: Math.floor((width - caption.width) / 2),
      y: side,
    }),
    qr: {
      value,
      left: Math.floor((width - side) / 2),
      moduleCount: modules.size,
      moduleSize,
      modules: modules.data,
    },
  };
}

function layoutBorder(paper: Size): Box[] {
  const inset = BORDER_INSET_DOTS;
  const stroke = BORDER_WIDTH_DOTS;
  const width = paper.width - 2 * inset;
  const height = paper.height - 2 * inset;
  return [
    { x: inset, y: inset, width, height: stroke },
    { x: inset, y: inset + height - stroke, width, height: stroke },
    { x: inset, y: inset, width: stroke, height },
    { x: inset + width - stroke, y: inset, width: stroke, height },
  ];
}

/**
 * The single source of geometry for the canvas and the printed bitmap.
 * `fields` must be normalised and valid; an empty field produces no element.
 */
export function layoutLabel(
  { fields, layout, settings }: LabelContent,
  font: LabelFont,
): LabelLayout {
  const { widthMm, heightMm, titleSizeDots, bodySizeDots } =
    PAPERS[settings.paper];
  const paper = {
    width: widthMm * DOTS_PER_MM,
    height: heightMm * DOTS_PER_MM,
  };
  const maxWidth = paper.width - 2 * MARGIN_DOTS;

  function layoutContent(name: LabelElementName, text: string): ElementContent {
    if (name !== 'qr') {
      const size = name === 'productionNo' ? titleSizeDots : bodySizeDots;
      return layoutText(text, font, size, maxWidth);
    }
    const caption = settings.showQrCaption
      ? layoutText(text, font, MIN_TEXT_SIZE_DOTS, maxWidth)
      : { width: 0, height: 0, contours: [] };
    return layoutQr(text, settings.qrMm, caption);
  }

  const elements = layout.flatMap(({ element: name, x, y }) => {
    const text = fields[getElementField(name)];
    if (text === '') {
      return [];
    }
    const content = layoutContent(name, text);
    const position = { x: x * DOTS_PER_MM, y: y * DOTS_PER_MM };
    return { name, ...content, ...clampToPaper(position, content, paper) };
  });
  return {
    ...paper,
    elements,
    borderBoxes: settings.border ? layoutBorder(paper) : [],
  };
}

function areOverlapping(first: LabelElement, second: LabelElement): boolean {
  const clearance = first.qr || second.qr ? QR_CLEARANCE_DOTS : 0;
  return (
    first.x < second.x + second.width + clearance &&
    second.x < first.x + first.width + clearance &&
    first.y < second.y + second.height + clearance &&
    second.y < first.y + first.height + clearance
  );
}

export function findOverlappingElements(
  elements: LabelElement[],
): LabelElementName[] {
  return elements
    .filter(element =>
      elements.some(
        other => other !== element && areOverlapping(element, other),
      ),
    )
    .map(element => element.name);
}
