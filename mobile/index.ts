import './locales/polyfills';
import './components/shell/start';
