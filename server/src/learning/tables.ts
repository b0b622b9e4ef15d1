export interface LearningTables {
	/** The one row of the latest training. `learned` is a serialised `Learned`, in base 64. */
	trainings: { id: string; trainedAt: number; learned: string }
}
