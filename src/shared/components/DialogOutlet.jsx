import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useLocale } from '../i18n/localeContext';
import { hideDialog, useDialogStore } from '../stores/dialogStore';
import ActionButton from './ActionButton';
import Panel from './Panel';
import Typography from './Typography';

export default function DialogOutlet() {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  function confirmAction() {
    hideDialog();
    dialog.onConfirm();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={hideDialog}>
      <View className="flex-1 bg-scrim" style={{ direction }}>
        <ScrollView contentContainerClassName="grow items-center justify-center px-margin py-16">
          <Panel className="w-full max-w-[340px] gap-2 p-5" onAccessibilityEscape={hideDialog}>
            <Typography role="heading" variant="heading" isCentered>
              {dialog.title}
            </Typography>
            <Typography tone="muted" isCentered className="mb-3">
              {dialog.message}
            </Typography>
            <ActionButton
              variant="destructive"
              label={dialog.confirmLabel}
              onPress={confirmAction}
            />
            <ActionButton variant="secondary" label={t('common.cancel')} onPress={hideDialog} />
          </Panel>
        </ScrollView>
      </View>
    </Modal>
  );
}
