import Check from 'lucide-static/icons/check.svg';
import X from 'lucide-static/icons/x.svg';
import Icon from './Icon';

export default function OutcomeIcon({ isSuccess }) {
  return isSuccess ? <Icon source={Check} tone="success" /> : <Icon source={X} tone="danger" />;
}
