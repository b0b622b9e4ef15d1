import { trigger } from 'react-native-haptic-feedback'

/** A light tap, unless the person has turned haptics off for the phone. */
export const hapticTap = () => trigger('impactLight')
