export { STEPS, toRequest, useAnswers, WizardForm, type Step } from './form'
export * from './MediumCards'
export * from './QuestionScreen'
export * from './ResultsScreen'
