import { defineSense } from './sense.ts'

/** What can follow “no” or “nothing too” and the labels that it rules out, by the name shown. */
// prettier-ignore
export const AVERSIONS = {
	'Nothing scary': defineSense(['scary', 'eerie'], ['horror'], `scary; horror; frightening; creepy; spooky; terrifying;
		be scared; jump scares; nightmares`),
	'No violence': defineSense(['violent', 'gritty'], ['horror', 'war'], `violent; violence; gore; gory; blood; brutal;
		graphic; killing; guns`),
	'Nothing sad': defineSense(['sad', 'bleak'], [], `sad; tragic; tragedy; cry; tears; tearjerker; heartbreaking; an
		unhappy ending`),
	'Nothing heavy': defineSense(['sad', 'bleak', 'dark', 'gritty'], ['war', 'horror'], `heavy; depressing; bleak; grim;
		gloomy; miserable; upsetting; serious`),
	'Nothing dark': defineSense(['dark', 'bleak', 'gritty'], ['horror'], `dark; disturbing; gritty; twisted`),
	'Nothing morbid': defineSense(['sad', 'bleak', 'violent'], ['war', 'horror', 'crime'], `death; dies; dying; grief;
		murder`),
	'Nothing tense': defineSense(['tense', 'scary'], ['thriller', 'horror'], `tense; stressful; intense; suspense;
		anxiety`),
	'Nothing demanding': defineSense(['cerebral', 'twisty'], [], `think; complicated; confusing; demanding; cerebral; deep;
		pretentious; hard to follow`),
	'Nothing slow': defineSense(['reflective', 'gentle'], [], `slow; boring; dull; quiet`),
	'No romance': defineSense(['romantic'], ['romance'], `romance; romantic; love story; love; kissing; soppy; mushy;
		romcom; rom-com; couples`),
	'No comedy': defineSense(['funny', 'light'], ['comedy'], `comedy; funny; jokes; silly; laugh; sitcom`),
	'Nothing sugary': defineSense(['warm', 'cosy', 'light'], [], `sentimental; cheesy; sweet; cheerful; feel-good; fluffy;
		light`),
	'Nothing weird': defineSense(['quirky', 'dreamlike'], [], `weird; surreal; quirky; experimental`),
	'No animation': defineSense([], ['animation'], `cartoons; animation; animated; anime`),
	'Not for children': defineSense([], ['family'], `childish; family; kids; children`),
	'No young adult': defineSense([], ['young-adult'], `young adult; teen`),
	'No action': defineSense([], ['action'], `action; explosions; fighting`),
	'No adventure': defineSense([], ['adventure'], `adventure`),
	'No fantasy': defineSense([], ['fantasy'], `fantasy; magic`),
	'No sci-fi': defineSense([], ['science-fiction'], `sci-fi; scifi; science fiction`),
	'No crime': defineSense([], ['crime'], `crime; police; cops`),
	'No thrillers': defineSense([], ['thriller'], `thriller`),
	'No mysteries': defineSense([], ['mystery'], `mystery; whodunit`),
	'No war': defineSense([], ['war'], `war; battles`),
	'No westerns': defineSense([], ['western'], `western`),
	'No drama': defineSense([], ['drama'], `drama`),
	'No history': defineSense([], ['history'], `history; historical; period drama`),
	'Nothing factual': defineSense([], ['documentary', 'nonfiction'], `documentary; non-fiction; nonfiction`),
	'No biography': defineSense([], ['biography'], `biography; biopic; true story`),
	'No music': defineSense([], ['music'], `musical; singing`),
	'No reality TV': defineSense([], ['reality'], `reality TV; reality`),
	'No poetry': defineSense([], ['poetry'], `poetry`),
	'No comics': defineSense([], ['comics'], `comics; graphic novel`),
	'No classics': defineSense([], ['classics'], `classics`)
}
