export interface LanguageTables {
	/** `vector` is a signed byte for each dimension, in base64. */
	embeddings: { model: string; textKey: number; vector: string }
}
