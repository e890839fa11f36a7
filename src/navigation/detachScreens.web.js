export { enableScreens as detachScreens } from 'react-native-screens';
