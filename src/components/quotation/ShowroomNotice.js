import EyeOff from 'lucide-react-native/icons/eye-off';
import { EmptyState } from '../common';

/** Replaces a quotation at cost in showroom mode, without saying why to a customer. */
const ShowroomNotice = () => (
  <EmptyState
    icon={EyeOff}
    title="Hidden in showroom mode"
    message="Turn off showroom mode in Profile to see this quotation."
  />
);

export default ShowroomNotice;
