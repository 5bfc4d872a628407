export {buildPages as default} from '../../preview/pages';
