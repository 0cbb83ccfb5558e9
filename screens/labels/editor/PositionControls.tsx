import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipBar } from '../../../components/ChipBar';
import { ChoiceChip } from '../../../components/ChoiceChip';
import {
  LABEL_ELEMENT_NAMES,
  MARGIN_MM,
  type LabelElementName,
  type Point,
} from '../../../domain/labels/draft';
import {
  clampToPaper,
  toMillimetres,
  type LabelLayout,
} from '../../../domain/labels/layout';
import { RangeRow } from '../settingRows';

const STEP_MM = 0.5;
const AXES = ['x', 'y'] as const;

interface PositionControlsProps {
  layout: LabelLayout;
  /** `position` is in millimetres. */
  onMove(name: LabelElementName, position: Point): void;
}

/** Moves an element with full-size buttons, for rows that are too close together to drag with a thumb. */
export function PositionControls({
  layout,
  onMove,
}: PositionControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const [name, setName] = useState<LabelElementName>('productionNo');
  const element = layout.elements.find(candidate => candidate.name === name);
  if (!element) {
    return null;
  }
  const position = toMillimetres(element);
  const maxPosition = toMillimetres(
    clampToPaper({ x: layout.width, y: layout.height }, element, layout),
  );
  return (
    <View testID="label-position-controls">
      <ChipBar>
        {LABEL_ELEMENT_NAMES.map(option => (
          <ChoiceChip
            key={option}
            label={t(`labels.elements.${option}`)}
            selected={option === name}
            onPress={() => setName(option)}
            testID={`label-position-element-${option}`}
          />
        ))}
      </ChipBar>
      {AXES.map(axis => (
        <RangeRow
          key={axis}
          label={t(`labels.position.${axis}`)}
          range={{ min: MARGIN_MM, max: maxPosition[axis] }}
          step={STEP_MM}
          value={position[axis]}
          formatValue={value =>
            t('labels.millimetres', { value: value.toFixed(1) })
          }
          onChange={value => onMove(name, { ...position, [axis]: value })}
          testID={`label-position-${axis}`}
        />
      ))}
    </View>
  );
}
