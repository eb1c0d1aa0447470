import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useLocale } from '../i18n/localeContext';
import { hideDialog, useDialogStore } from '../stores/dialogStore';
import ActionButton from './ActionButton';
import BorderedScrollView from './BorderedScrollView';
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
      <View
        className="flex-1 items-center justify-center bg-scrim px-margin py-14"
        style={{ direction }}
      >
        <Panel className="w-full max-w-[340px] shrink gap-2 p-5" onAccessibilityEscape={hideDialog}>
          <BorderedScrollView className="grow-0" contentContainerClassName="gap-2 pb-3">
            <Typography role="heading" variant="heading" isCentered>
              {dialog.title}
            </Typography>
            <Typography tone="muted" isCentered>
              {dialog.message}
            </Typography>
          </BorderedScrollView>
          <ActionButton variant="destructive" label={dialog.confirmLabel} onPress={confirmAction} />
          <ActionButton variant="secondary" label={t('common.cancel')} onPress={hideDialog} />
        </Panel>
      </View>
    </Modal>
  );
}
