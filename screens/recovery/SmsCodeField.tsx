import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { extractSmsCode, SMS_CODE_LENGTH } from '../../domain/credentials';
import { useColors } from '../../hooks/useColors';
import { useInputAppearance } from '../../hooks/useInputAppearance';
import type { PhoneProof } from '../../services/api/generated';
import { useFieldStyles } from '../../styles/fields';
import { layout } from '../../styles/layout';
import { fonts, PINNED_FONT_SCALE, sizes, spacing } from '../../theme';

/** Room for a whole pasted SMS, from which the code is extracted. */
const MAX_PASTE_LENGTH = 200;

/** The `code` field of the surrounding form, with `action` beside it. */
export function SmsCodeField({
  action,
}: {
  action: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const inputAppearance = useInputAppearance();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController<PhoneProof, 'code'>({
    name: 'code',
    rules: {
      validate: code =>
        code.length === SMS_CODE_LENGTH || t('recovery.code.required'),
    },
  });
  const label = t('recovery.code.label');
  const error = fieldState.error?.message;

  return (
    <FieldFrame label={label} error={error} testID="recovery-code">
      <View style={layout.buttonRow}>
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isFocused && fieldStyles.focused,
            error !== undefined && fieldStyles.invalid,
          ]}
        >
          {/* One cell holds the whole code: with six, a paste or an autofill keeps one digit. */}
          <OtpTextInput
            {...inputAppearance}
            ref={otpInput => field.ref(otpInput?.inputs[0])}
            inputCount={1}
            inputCellLength={SMS_CODE_LENGTH}
            maxLength={MAX_PASTE_LENGTH}
            value={field.value}
            onChangeText={text => field.onChange(extractSmsCode(text))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              field.onBlur();
            }}
            keyboardType="number-pad"
            autoComplete="one-time-code"
            aria-label={label}
            accessibilityHint={error}
            placeholder={'·'.repeat(SMS_CODE_LENGTH)}
            tintColor={colors.primary}
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
            containerStyle={layout.fill}
            style={[fieldStyles.input, styles.digits]}
            testIDPrefix="recovery-code-"
          />
        </View>
        {action}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles({
  box: { flexGrow: 1, flexBasis: 150, minHeight: sizes.button },
  digits: {
    fontFamily: fonts.heading,
    fontSize: 20,
    letterSpacing: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
});
