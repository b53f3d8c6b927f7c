export { CardList } from '../../../components';
