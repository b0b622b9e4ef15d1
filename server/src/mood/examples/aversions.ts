import { sense } from './sense.ts'

/** What can follow “no” or “nothing too” and the labels that it rules out, by the name shown. */
// prettier-ignore
export const AVERSIONS = {
	'Nothing scary': sense(['scary', 'eerie'], ['horror'], `scary; horror; frightening; creepy; spooky; terrifying;
		be scared; jump scares; nightmares`),
	'No violence': sense(['violent', 'gritty'], ['horror', 'war'], `violent; violence; gore; gory; blood; brutal;
		graphic; killing; guns`),
	'Nothing sad': sense(['sad', 'bleak'], [], `sad; tragic; tragedy; cry; tears; tearjerker; heartbreaking; an
		unhappy ending`),
	'Nothing heavy': sense(['sad', 'bleak', 'dark', 'gritty'], ['war', 'horror'], `heavy; depressing; bleak; grim;
		miserable; upsetting; serious`),
	'Nothing dark': sense(['dark', 'bleak', 'gritty'], ['horror'], `dark; disturbing; gritty; twisted`),
	'Nothing morbid': sense(['sad', 'bleak', 'violent'], ['war', 'horror', 'crime'], `death; dies; dying; grief;
		murder`),
	'Nothing tense': sense(['tense', 'scary'], ['thriller', 'horror'], `tense; stressful; intense; suspense;
		anxiety`),
	'Nothing demanding': sense(['cerebral', 'twisty'], [], `think; complicated; confusing; demanding; cerebral; deep;
		pretentious; hard to follow`),
	'Nothing slow': sense(['reflective', 'gentle'], [], `slow; boring; dull; quiet`),
	'No romance': sense(['romantic'], ['romance'], `romance; romantic; love story; love; kissing; soppy; mushy;
		romcom; rom-com; couples`),
	'No comedy': sense(['funny', 'light'], ['comedy'], `comedy; funny; jokes; silly; laugh; sitcom`),
	'Nothing sugary': sense(['warm', 'cosy', 'light'], [], `sentimental; cheesy; sweet; cheerful; feel-good; fluffy;
		light`),
	'Nothing weird': sense(['quirky', 'dreamlike'], [], `weird; surreal; quirky; experimental`),
	'No animation': sense([], ['animation'], `cartoons; animation; animated; anime`),
	'Not for children': sense([], ['family'], `childish; family; for kids; for children`),
	'No young adult': sense([], ['young-adult'], `young adult; teen`),
	'No action': sense([], ['action'], `action; explosions; fighting`),
	'No adventure': sense([], ['adventure'], `adventure`),
	'No fantasy': sense([], ['fantasy'], `fantasy; magic`),
	'No sci-fi': sense([], ['science-fiction'], `sci-fi; scifi; science fiction`),
	'No crime': sense([], ['crime'], `crime; police; cops`),
	'No thrillers': sense([], ['thriller'], `thriller`),
	'No mysteries': sense([], ['mystery'], `mystery; whodunit`),
	'No war': sense([], ['war'], `war; battles`),
	'No westerns': sense([], ['western'], `western`),
	'No drama': sense([], ['drama'], `drama`),
	'No history': sense([], ['history'], `history; historical; period drama`),
	'Nothing factual': sense([], ['documentary', 'nonfiction'], `documentary; non-fiction; nonfiction`),
	'No biography': sense([], ['biography'], `biography; biopic; true story`),
	'No music': sense([], ['music'], `musical; singing`),
	'No reality TV': sense([], ['reality'], `reality TV; reality`),
	'No poetry': sense([], ['poetry'], `poetry`),
	'No comics': sense([], ['comics'], `comics; graphic novel`),
	'No classics': sense([], ['classics'], `classics`)
}
