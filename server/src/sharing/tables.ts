export interface SharingTables {
	shares: {
		id: string
		token: string
		senderId: string
		workId: string
		createdAt: number
		openCount: number
	}
	receivedShares: { userId: string; shareId: string; openedAt: number }
}
