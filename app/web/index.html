<!doctype html>
<html lang="en-GB">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
		<meta name="color-scheme" content="light dark" />
		<meta
			name="description"
			content="One film, one series and one book, chosen for you every morning." />
		<title>Tercet</title>
		<link rel="icon" href="/favicon.png" />
		<link rel="apple-touch-icon" href="/apple-touch-icon.png" />
		<link rel="stylesheet" href="./page.css" />
	</head>
	<body>
		<div id="root"></div>
		<div id="announcements" role="log" aria-live="polite"></div>
		<script type="module" src="./main.tsx"></script>
	</body>
</html>
