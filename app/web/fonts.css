/* Other scripts fall to the system’s font, which spares every visitor a megabyte. */
@font-face {
	font-family: Inter-Regular;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}

@font-face {
	font-family: Inter-Regular;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-ext-400-normal.woff2');
	unicode-range: U+100-24F, U+1E00-1EFF;
}

@font-face {
	font-family: Inter-Medium;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}

@font-face {
	font-family: Inter-Medium;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-ext-500-normal.woff2');
	unicode-range: U+100-24F, U+1E00-1EFF;
}

@font-face {
	font-family: Inter-SemiBold;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

@font-face {
	font-family: Inter-SemiBold;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
	unicode-range: U+100-24F, U+1E00-1EFF;
}

@font-face {
	font-family: Inter-Bold;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
}

@font-face {
	font-family: Inter-Bold;
	font-display: swap;
	src: url('@fontsource/inter/files/inter-latin-ext-700-normal.woff2');
	unicode-range: U+100-24F, U+1E00-1EFF;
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
