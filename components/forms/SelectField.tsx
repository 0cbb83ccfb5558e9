import type { ReactElement } from 'react';
import { useFieldStyles } from '../../styles/fields';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface SelectFieldProps extends Omit<FieldFrameProps, 'children'> {
  value: string;
  placeholder: string;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const styles = useFieldStyles();
  const text = value || placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, frameProps.error !== undefined && styles.invalid]}
        testID={frameProps.testID}
      >
        <AppText color={value ? 'text' : 'muted'} style={layout.fill}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={17} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
