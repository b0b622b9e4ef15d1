import { defineSense } from './sense.ts'

/** How people feel or what has happened to them, and what tends to help. No mirror. */
// prettier-ignore
export const FEELINGS = [
	defineSense(['warm', 'uplifting', 'funny'], ['comedy', 'family'], `I’m sad; feeling down;
		feeling low and blue; I’m depressed; miserable; I’ve been crying all day; I’m not happy; I’m
		not okay; everything feels hopeless and grey; I’m really upset; gutted; nothing matters any
		more; I feel worthless; I can’t see the point of anything; there is a black cloud over me;
		dragging myself through the afternoon with a heavy heart; I burst into tears at the
		supermarket; life has knocked the wind out of me; my spirits are on the floor; it has all got
		on top of me; I have been in a dark place lately`,
		`unhappy sadness blues gloomy glum dejected despair despondent downhearted tearful weepy
		hurting hurt crushed deflated disappointed wretched moping slump funk rubbish lousy low down
		joyless pointless fragile shaken devastated heartsick woe`),
	defineSense(['warm', 'funny', 'light'], ['comedy'], `an awful day; a terrible week; a rough,
		bad day at work; everything went wrong; nothing went right; the car broke down and I missed my
		train; I embarrassed myself; rude customers all day; a horrible commute; one disaster after
		another; my laptop died and took my essay with it; the washing machine flooded the kitchen; I
		got a parking fine and then lost my keys; today was a write-off; somebody reversed into my
		car; the client hated our pitch; dropped my phone down the toilet`,
		`awful terrible horrible dreadful rotten worst lousy crap crappy shit shitty bad rough tough
		hellish nightmare disaster mess unlucky spilled dropped cracked smashed leak flooded burst
		boiler puncture tyre traffic jam delayed cancelled ticket fine towed stolen locked soaked
		humiliated mortified blunder mistake complaint crashed wallet`),
	defineSense(['light', 'funny'], ['comedy', 'animation'], `I’m tired; exhausted; drained; burnt
		out; knackered; I have no energy; a long day of meetings; I worked twelve hours; my head is
		fried; I can’t concentrate; the baby kept me up all night; worn out after night shifts;
		jet-lagged; revising all day; running on three hours of sleep; too frazzled to think; on my
		feet since five this morning; I have nothing left in the tank; just got off a red-eye; moved
		furniture up four floors; marking exam papers until midnight; my eyelids weigh a ton; third
		closing shift in a row`,
		`tiring exhausting exhaustion fatigue weary sleepy shattered wiped spent beat zonked burnout
		burned overworked overtime shift double marathon emails spreadsheets calls commute newborn
		teething sleepless yawning foggy brain mush braincell collapse flop slog grind hours cleaning
		chores depleted barely eyes battery`),
	defineSense(['gentle', 'cosy', 'light'], ['comedy', 'family'], `I’m anxious; stressed;
		overwhelmed; worried; nervous about tomorrow; I’m scared; I had a panic attack; deadlines are
		piling up; waiting for the hospital to ring; the news is getting to me; I have an interview in
		the morning; dreading the exam; money worries and bills; my stomach is in knots; my pet is at
		the vet; I’m moving house and it’s chaos; I have to give a speech; I can’t relax; my chest is
		tight and my hands are trembling; the doctor wants to run more tests; I keep imagining the
		worst; the visa decision comes on Monday; first day at a new job tomorrow; my heart is racing
		for no reason; they are announcing job cuts next week`,
		`anxiety stress stressful nerves jittery uneasy tense edgy restless fretting worry panic
		panicking overthinking spiralling dread afraid terrified frightened shaking pressure
		presentation audition test results scan biopsy diagnosis appointment operation dentist flight
		rent debt mortgage overdraft deadline doomscrolling headlines election layoffs inspection
		driving`),
	defineSense(['gentle', 'warm', 'uplifting'], ['comedy', 'family', 'animation'], `I’m grieving;
		someone I love has died; my grandmother passed away; back from a funeral; we had to put our
		pet to sleep; my father is seriously ill; I lost my mum last month; the cat is gone and I miss
		her; he is no longer with us; we scattered his ashes today; it is a year since my sister died;
		cleared out my late father’s shed; our old horse had to be put down; my friend was killed in
		an accident; sat by her bed until the end; I wrote a eulogy tonight`,
		`grief grieving mourning bereaved bereavement death died dying dead passed loss burial buried
		cremation ashes grave memorial wake widow widowed hospice cancer terminal miscarriage
		euthanised grandma grandpa granny grandad granddad grandfather gran nan nana aunt uncle dog
		cat puppy goodbye condolences`),
	defineSense(['funny', 'uplifting', 'warm'], ['comedy'], `we broke up; I got dumped; I’m
		heartbroken; going through a divorce; my partner cheated on me; I miss my ex; a bad date; he
		left me and moved out; my relationship is over; I got ghosted; she doesn’t love me any more;
		she gave the ring back; he has found somebody new; seven years together and it ended by text;
		came to collect my things from his place; the wedding is off; saw my ex with someone else; we
		signed the divorce papers`,
		`breakup split dumped jilted ex divorced separated separation single affair cheating
		unfaithful heartbreak heartache rejected ghosting stood ended wife husband boyfriend
		girlfriend fiance fiancee marriage left papers unrequited dating`),
	defineSense(['warm', 'cosy', 'funny'], ['comedy', 'family'], `I’m lonely; homesick; I don’t
		know anyone in this city; nobody remembered my birthday; the house feels empty; everyone is
		out without me; on my own again with no one to talk to; far away from everyone I know; eating
		dinner for one again; all my friends have moved away; the youngest left for university; a
		hotel room in a strange town; my phone has not rung all week; everyone else has plans; new
		country and I do not speak the language`,
		`loneliness lonesome alone isolated friendless nobody company abroad emigrated relocated moved
		stranger newcomer solitude silent empty nest miss missing uninvited excluded forgotten spoken
		talked overseas expat dorm flat quiet`),
	defineSense(['cosy', 'light', 'gentle'], ['comedy', 'family', 'animation'], `I’m ill in bed;
		sick with flu and a fever; I’m not feeling well; hungover; I drank too much last night; a
		headache and cramps; recovering from surgery; coughing and sneezing; under the weather; in
		pain after the dentist; streaming cold and a hot water bottle; my back has gone and I am flat
		on the floor; broke my leg skiing; food poisoning all night; too many cocktails yesterday;
		tonsillitis again; just home after my knee operation`,
		`ill illness sick unwell poorly flu covid virus bug fever temperature cough sniffles sneeze
		runny nose throat sore migraine nausea queasy vomiting poisoning hangover ache aching injured
		sprained ankle fracture crutches plaster bedridden stitches tooth teeth antibiotics
		painkillers tissues chemo hospital quarantine convalescing`),
	defineSense(['exciting'], ['action', 'thriller'], `angry; furious; frustrated; I want to
		punch a wall; my boss shouted at me; I was treated unfairly; let off steam; seething with
		rage; fuming about an injustice; fed up with everyone; I could strangle someone; livid; I’ve
		been cheated out of my money; it’s not fair; a colleague stole my idea; the builder took the
		deposit and vanished; my blood is boiling; on hold for two hours and then cut off; passed over
		for promotion by an idiot; the neighbours are driving me up the wall; I could scream`,
		`anger rage raging mad cross irate outraged annoyed irritated infuriating pissed boiling
		scream smash punch kick hit throw yell yelled boss manager landlord coworker colleague credit
		unfair scammed ripped blamed insulted betrayed resentful vent`),
	defineSense(['exciting', 'twisty'], ['adventure', 'action', 'thriller'], `I’m bored; restless;
		every day is the same; nothing ever happens; a dull, tedious day of paperwork; stuck waiting
		for hours; time is crawling; another identical evening; eight hours of data entry; climbing
		the walls with nothing on; my life could use some excitement; watching paint dry would be
		livelier`,
		`boredom boring dull monotonous monotony tedious humdrum routine rut uneventful dragging drags
		samey repetitive twiddling thumbs waiting queue layover ceiling listless stale`),
	defineSense(['exciting', 'funny'], ['action', 'adventure'], `I’m full of energy; pumped; hyped;
		buzzing after the gym; too much coffee`,
		`energetic energised wired amped stoked psyched fired hyper lively caffeine espresso workout
		run unstoppable invincible raring`),
	defineSense(['uplifting', 'funny', 'light'], ['comedy', 'music', 'adventure'], `I’m happy; in
		a great mood; celebrating; I got the job; I passed my exams; it’s my birthday; wonderful news
		today; the weekend is finally here; I got promoted; over the moon; I finished a huge project
		at last; we won; term is over at last; we’re having a baby; I got the keys to my own place;
		the offer on the house was accepted; I ran my first marathon; the scan came back clear; last
		exam done; they published my story; best day in ages; I passed my driving test`,
		`delighted thrilled ecstatic elated overjoyed chuffed proud glad brilliant amazing fantastic
		wonderful best celebrate celebration champagne party graduated graduation promotion raise
		bonus payday accepted offer submitted thesis dissertation nailed aced won victory success
		friday vacation holiday grinning smiling cloud lucky relieved`),
	defineSense(['romantic', 'warm'], ['romance', 'comedy'], `I’m in love; I have a crush; date
		night; our anniversary; we got engaged; butterflies after a first kiss; an evening in with my
		partner; smitten; Valentine’s Day; cuddling with my girlfriend or boyfriend; he said he loves
		me; third date tonight at my place; ten years married today; she said yes; I met someone
		wonderful; my girlfriend is coming round for dinner`,
		`smitten besotted infatuated crush flirting texted date proposed proposal engagement wedding
		honeymoon married newlyweds anniversary valentine kissed cuddle snuggle sweetheart darling
		candlelit roses giddy blushing`),
	defineSense(['uplifting', 'moving'], ['biography', 'drama', 'comedy'], `I lost my job; I
		failed; I was rejected; I feel like giving up; I have no motivation; I doubt myself; starting
		over; training for a big challenge; I didn’t get in; another rejection letter; my business
		folded; bombed the audition; I am ready to throw in the towel; they let me go this morning; I
		keep falling off my diet`,
		`fired sacked redundant redundancy laid unemployed jobless failure failed flunked rejection
		turned application unmotivated demotivated discouraged defeated quit quitting useless loser
		inadequate impostor confidence procrastinating setback bankrupt sober resolution`),
	defineSense(['reflective', 'uplifting'], ['drama'], `I feel lost; what am I doing with my
		life; at a crossroads; getting older; I feel empty and numb; I’m pensive; going nowhere;
		turning forty and wondering where it went; is this all there is; I no longer know who I am;
		just retired and unsure what comes next; should I change career`,
		`aimless adrift directionless purpose meaning existential midlife forty fifty thirty sixty
		retired retirement ageing choices decisions regret path career questioning wondering pensive
		introspective mortality unfulfilled`),
	defineSense(['nostalgic', 'warm'], ['family', 'comedy', 'adventure'], `I miss being young;
		looking through old photographs; back in my home town; I met my old school friends;
		remembering my childhood; thinking back to my teenage years; found my old school reports;
		walked past the house I grew up in; a song from my teens came on; sorting through my old toys`,
		`nostalgia reminiscing memories album photos attic yearbook reunion hometown childhood youth
		toys diary tapes mixtape grew younger simpler`),
	defineSense(['gentle', 'cosy'], ['documentary', 'family', 'comedy'], `I can’t sleep; insomnia; wide
		awake in the middle of the night; my mind won’t stop racing; nearly bedtime`,
		`sleepless insomniac awake tossing midnight 2am 3am 4am bedtime pillow asleep sleep`),
	defineSense(['cerebral'], ['documentary', 'nonfiction', 'mystery'], `I’m curious; I feel sharp and
		alert; my brain needs exercise; just back from a museum; too much scrolling has made me
		stupid`,
		`curiosity inquisitive interested intrigued lecture podcast exhibition understimulated`),
	defineSense(['epic', 'exciting'], ['adventure'], `wanderlust; I wish I could travel; cooped up
		indoors for weeks; itching to get far away; packing for a trip`,
		`travel travelling passport backpacking abroad suitcase itchy feet cooped cabin walls trapped
		stuck indoors horizon getaway`),
	defineSense(['funny', 'exciting'], ['comedy', 'action'], `friends are coming over; pizza and
		beers with mates; a sleepover; a night in with the girls; a takeaway with my flatmates; a
		noisy crowd in the living room; six of us and a crate of lager; stag do recovery with the
		boys; the whole flat is in tonight; having the gang round`,
		`friends mates lads buddies pals housemates roommates guests group crowd hosting gathering
		pizza beer drinks snacks`),
	defineSense(['light', 'warm', 'funny'], ['family', 'animation'], `the children are off school;
		babysitting my niece; the kids are bouncing off the walls; grandparents and children on one
		sofa; my child picks tonight; a birthday party for eight little girls; half term with
		three small boys; looking after the grandchildren; my daughter is seven and wants to join in;
		with a child; with my child; with our child`,
		`kids child preschooler niece nephew son daughter grandchildren grandkids twins
		babysitting cousins youngsters`),
	defineSense(['funny', 'warm'], ['comedy'], `I had an argument with my family; we had a row; I fell
		out with my best friend`,
		`argued argument row quarrel fight fought bickering snapped sulking apologise guilty sister
		brother parents laws`),
	defineSense(['cosy', 'warm'], ['comedy', 'romance', 'family'], `it’s pouring outside; snowed in; a
		slow Sunday in pyjamas; a cold winter evening at home`,
		`rain raining rainy pouring drizzle storm stormy snowing snow sleet freezing chilly cold windy
		weather sunday pyjamas pajamas duvet sofa couch`),
	defineSense(['exciting', 'witty'], [], `surprise me; I can’t decide; I have no idea what to pick; I
		don’t know`,
		`whatever random undecided unsure dunno`)
]
