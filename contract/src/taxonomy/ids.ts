export const idsOf = <Id extends string>(table: Record<Id, unknown>) => Object.keys(table) as Id[]
