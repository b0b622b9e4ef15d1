@font-face {
	font-family: Inter-Regular;
	font-display: swap;
	src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
	font-family: Inter-Medium;
	font-display: swap;
	src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
	font-family: Inter-SemiBold;
	font-display: swap;
	src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
	font-family: Inter-Bold;
	font-display: swap;
	src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

@font-face {
	font-family: Fraunces-SemiBold;
	font-display: swap;
	src: url('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf');
}

@font-face {
	font-family: Fraunces-Italic;
	font-display: swap;
	src: url('@expo-google-fonts/fraunces/400Regular_Italic/Fraunces_400Regular_Italic.ttf');
}

@font-face {
	font-family: BebasNeue-Regular;
	font-display: swap;
	src: url('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf');
}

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
