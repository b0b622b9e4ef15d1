export { STEPS, toRequest, useAnswers, WizardForm, type Step } from './form'
export * from './QuestionScreen'
export * from './ResultsScreen'
