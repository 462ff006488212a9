import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ParamList } from '../../routing/screens';

/** People and departments lead to others of their kind, and Back must retrace each step. */
export const useStack = () => useNavigation<NativeStackNavigationProp<ParamList>>();
