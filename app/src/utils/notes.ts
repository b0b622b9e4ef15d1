import type { BulletinNote } from '@tercet/contract'

export const noteCredit = ({ generated, editorName }: BulletinNote) => {
	if (generated) return 'Generated note'
	return editorName ? `Note by ${editorName}` : 'Editor’s note'
}
