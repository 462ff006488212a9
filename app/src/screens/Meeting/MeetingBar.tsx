import { useRoute } from '@react-navigation/native';
import { CallBar } from '../../components/CallBar';

/** The bar above any screen of the stack. A meeting's screen shows the call, or the bar, by itself. */
export const MeetingBar = () => (useRoute().name === 'Meeting' ? null : <CallBar />);
