@import './theme.css';
@import './base.css';
@import './layout.css';
@import './controls.css';
@import './marks.css';
@import './states.css';
@import './table.css';
