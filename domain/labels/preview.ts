import type { LabelElementName } from './draft';
import {
  mapFields,
  normalizeField,
  validateField,
  type LabelFields,
} from './fields';
import type { LabelFont } from './font';
import {
  findOverlappingElements,
  getElementField,
  layoutLabel,
  type LabelContent,
  type LabelLayout,
} from './layout';

export interface LabelPreview {
  layout: LabelLayout;
  /** The elements that show a placeholder and would not be printed. */
  placeholderNames: LabelElementName[];
  overlappingNames: LabelElementName[];
}

/** Lays out a draft as typed. An empty or invalid field shows its placeholder, so that it can still be positioned. */
export function previewLabel(
  content: LabelContent,
  placeholders: LabelFields,
  font: LabelFont,
): LabelPreview {
  const fields = mapFields(name =>
    validateField(name, content.fields[name], font)
      ? ''
      : normalizeField(name, content.fields[name]),
  );
  const layout = layoutLabel(
    {
      ...content,
      fields: mapFields(name => fields[name] || placeholders[name]),
    },
    font,
  );
  const isPrinted = (name: LabelElementName): boolean =>
    fields[getElementField(name)] !== '';
  return {
    layout,
    placeholderNames: layout.elements
      .map(element => element.name)
      .filter(name => !isPrinted(name)),
    overlappingNames: findOverlappingElements(
      layout.elements.filter(element => isPrinted(element.name)),
    ),
  };
}
