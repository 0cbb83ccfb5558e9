import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Says what the form below it does. */
export function FormIntro({
  icon,
  title,
  message,
}: FormIntroProps): ReactElement {
  return (
    <Card style={layout.row}>
      <IconBadge icon={icon} size={44} />
      <View accessible style={layout.fill}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
