@import './fonts.css';

html,
body,
#root {
	height: 100%;
	margin: 0;
}

body {
	overflow: hidden;
	color-scheme: light dark;
	background: light-dark(#f0f5f9, #1e1e1e);
	-webkit-font-smoothing: antialiased;
}

#root {
	display: flex;
}

#announcements {
	position: absolute;
	top: 0;
	width: 1px;
	height: 1px;
	overflow: hidden;
	clip-path: inset(50%);
}

[role]:not(input, textarea):focus-visible {
	outline: none;
}

/* The focus ring is inset so that no scroll container clips it, an overlay so that no child covers
   it, and in two colours so that it contrasts with any fill. */
[role]:not([role='dialog']):focus-visible::after {
	content: '';
	position: absolute;
	z-index: 1;
	inset: 0;
	border: 2px solid #2396ff;
	border-radius: inherit;
	box-shadow: inset 0 0 0 1px #fff;
	pointer-events: none;
}

/* The navigators hide an inactive screen with `display: none`. FlashList would then measure each
   row as 0 high and mount all of them, so a screen that contains one keeps its layout. */
[aria-hidden='true']:has([data-testid='long-list']) {
	display: flex !important;
	visibility: hidden;
}
