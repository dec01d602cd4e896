/** The widget's name in app.config.ts, and where a tap on it leads. */

export const WIDGET_NAME = 'Fleet';
export const DASHBOARD_URL = 'pitlamp://dashboard';
