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

/* Drawn inside, where no scrolling edge clips it, and in two colours, to show on any fill. */
[role]:not(input, textarea, [role='dialog']):focus-visible {
	outline: 2px solid #2396ff;
	outline-offset: -2px;
	box-shadow: inset 0 0 0 4px #fff;
}
