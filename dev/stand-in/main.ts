import { readSettings } from '@tercet/server/platform/settings.ts'
import { createStandIn } from './standIn.ts'

const settings = readSettings(process.env)
const standIn = await createStandIn(settings)
await standIn.listen({ host: settings.HOST, port: settings.PORT })
console.log('This is the stand-in: it sends no mail, takes any eight digits and stores nothing.')
