import { spreadsheetLayout } from '../../export/spreadsheet.ts'
import { goodreads, storyGraph } from './books.ts'
import { imdb } from './imdb.ts'
import { LETTERBOXD } from './letterboxd.ts'
import { NETFLIX } from './netflix.ts'

/** The first that fits is taken, so one whose columns are among another's comes after it. */
export const LAYOUTS = [spreadsheetLayout, goodreads, storyGraph, imdb, ...LETTERBOXD, ...NETFLIX]
