export { default } from './forms.json';
