export { CompanyChip, CompanyField } from './components/CompanyChoice';
