import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { layout } from '../styles/layout';
import { fonts } from '../theme';

const TABS = {
  CatalogueTab: { id: 'catalogue', icon: 'flower' },
  VerifyTab: { id: 'verify', icon: 'shield-checkmark' },
  OrderTab: { id: 'order', icon: 'cart' },
  MeTab: { id: 'me', icon: 'person' },
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.contentWidth, styles.tabs]}>
        {state.routes.map((route, index) => {
          const { id, icon } = TABS[route.name as keyof typeof TABS];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          const selectTab = (): void => {
            // The event returns the selected tab's stack to its first screen.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
              testID={`tab-${id}`}
            >
              <View style={styles.icon}>
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  size={24}
                  color={color}
                />
                {id === 'me' && (
                  <CountBadge count={unreadCount} testID="tab-me-badge" />
                )}
              </View>
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(`tabs.${id}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 6,
  },
  icon: { paddingHorizontal: 8 },
  label: { fontFamily: fonts.heading, fontSize: 11 },
}));
