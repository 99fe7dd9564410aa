/* The CSS variables come from applyDesignTokens.js. */
@import './base.css';
@import './controls.css';
@import './fields.css';
@import './feedback.css';
@import './dialogs.css';
@import './shell.css';
@import './panes.css';
@import './products.css';
@import './orders.css';
@import './chat.css';
@import './admin.css';
@import './print.css';
