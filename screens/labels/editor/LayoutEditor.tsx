import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/toast';
import {
  moveElement,
  resetLayout,
  updateSettings,
  type LabelDraft,
  type LabelElementName,
  type Point,
} from '../../../domain/labels/draft';
import { mapFields } from '../../../domain/labels/fields';
import type { LabelFont } from '../../../domain/labels/font';
import { previewLabel } from '../../../domain/labels/preview';
import { useFormatters } from '../../../hooks/useFormatters';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../theme';
import { LabelCanvas } from './LabelCanvas';
import { LabelSettingsSheet } from './LabelSettingsSheet';
import type { UpdateDraft } from './useLabelDraft';

const TOOL_PROPS = {
  variant: 'secondary',
  compact: true,
  grow: true,
  style: { paddingHorizontal: spacing.xs },
} as const;

interface LayoutEditorProps {
  draft: LabelDraft;
  font: LabelFont;
  onUpdate: UpdateDraft;
}

export function LayoutEditor({
  draft,
  font,
  onUpdate,
}: LayoutEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const preview = useMemo(() => {
    const placeholders = mapFields(name => t(`labels.placeholders.${name}`));
    return previewLabel(draft, placeholders, font);
  }, [draft, font, t]);
  const updatePosition = useCallback(
    (name: LabelElementName, position: Point) =>
      onUpdate(current => moveElement(current, name, position)),
    [onUpdate],
  );

  function resetPositions(): void {
    onUpdate(resetLayout);
    showToast({
      message: t('labels.layout.wasReset'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          onUpdate(current => ({ ...current, layout: draft.layout })),
      },
    });
  }

  return (
    <>
      <LabelCanvas
        preview={preview}
        widthPercent={draft.settings.previewWidth}
        isLocked={draft.locked}
        onMove={updatePosition}
      />
      <View style={layout.buttonRow}>
        <Button
          {...TOOL_PROPS}
          title={t(
            draft.locked ? 'labels.layout.unlock' : 'labels.layout.lock',
          )}
          icon={draft.locked ? 'lock-closed' : 'lock-open-outline'}
          onPress={() =>
            onUpdate(current => ({ ...current, locked: !current.locked }))
          }
          testID="label-lock"
        />
        <Button
          {...TOOL_PROPS}
          title={t('labels.layout.reset')}
          icon="refresh-outline"
          onPress={resetPositions}
          testID="label-reset"
        />
        <Button
          {...TOOL_PROPS}
          title={t('labels.layout.settings')}
          icon="options-outline"
          onPress={() => setIsSettingsOpen(true)}
          testID="label-settings"
        />
      </View>
      {preview.overlappingNames.length > 0 && (
        <Notice
          title={t('labels.layout.overlapTitle')}
          message={t('labels.layout.overlapMessage', {
            names: formatList(
              preview.overlappingNames.map(name =>
                t(`labels.elements.${name}`),
              ),
            ),
          })}
          testID="label-overlap"
        />
      )}
      <LabelSettingsSheet
        visible={isSettingsOpen}
        settings={draft.settings}
        qr={preview.layout.elements.find(element => element.qr)?.qr}
        onChange={changes =>
          onUpdate(current => updateSettings(current, changes))
        }
        onClose={() => setIsSettingsOpen(false)}
      />
    </>
  );
}
