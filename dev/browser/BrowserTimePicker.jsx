import { useTranslation } from 'react-i18next';
import Sheet from '../../src/shared/components/Sheet';

export default function BrowserTimePicker({ time, onConfirm, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('settings.dailyReminder')} onDismiss={onClose} isContentDraggable={false}>
      <input
        type="time"
        aria-label={t('settings.time')}
        defaultValue={time}
        onChange={({ target }) => target.value && onConfirm(target.value)}
        className="my-4 self-center rounded-button bg-surface-muted p-4 font-brand-bold text-figure text-foreground"
      />
    </Sheet>
  );
}
