// `--import tsx` leaves worker threads out; this preload covers them too.
import { register } from 'tsx/esm/api'

register()
