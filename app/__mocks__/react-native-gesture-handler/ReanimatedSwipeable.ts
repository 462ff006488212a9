// The source that phones load. Jest would pick the compiled copy, whose gestures are not worklets.
export { default } from 'react-native-gesture-handler/src/components/ReanimatedSwipeable';
