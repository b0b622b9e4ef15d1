import type { ColumnDefinitionBuilder } from 'kysely'

/** SQLite cannot bind booleans. */
export type Flag = 0 | 1

export const toFlag = (value: boolean): Flag => (value ? 1 : 0)

/** A text column that remembers the type of the JSON in it. */
export type Json<Value> = string & { readonly parsesTo: Value }

export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>

export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value

export const primaryKey = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull()

export const required = (column: ColumnDefinitionBuilder) => column.notNull()

/** The row goes when the account does. */
export const ownedByUser = (column: ColumnDefinitionBuilder) =>
	column.notNull().references('users.id').onDelete('cascade')
