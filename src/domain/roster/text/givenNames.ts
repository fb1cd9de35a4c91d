/** Frequent given names of many languages, in lower case. */
export const COMMON_GIVEN_NAMES: ReadonlySet<string> = new Set(
  `aaron abdul abigail adam aditya adrian ahmad ahmed aiden aisha akira alan albert alejandro alex alexander
  alexandra ali alice alicia alison amanda amelia amir amit amy ana ananya anders andre andrea andrew andy
  angela anil anita ann anna anne anthony antonio arjun arthur ashley ava ayumi barbara ben benjamin beth
  bill bob brandon brian bruce caleb camila carl carla carlos carmen carol caroline catherine charles
  charlie charlotte chloe chris christian christina christine christopher claire clara claudia connor craig
  cynthia dan daniel daniela dave david deborah deepak dennis diana diane diego dmitri donna douglas dylan
  eduardo edward elena eli elijah elizabeth ella ellen emily emma eric erik erin ethan eva evelyn fatima
  felix fernando fiona francesca francisco frank gabriel gabriela gary george giovanni giulia grace greg
  gregory hana hannah hans harry hassan heather helen henry hiroshi hugo hussein ian ibrahim igor ines irina
  isaac isabel isabella ivan jack jacob jake james jamie jan jane janet jasmine jason javier jean jeff
  jeffrey jennifer jenny jeremy jessica jim jin joan joao joe john jonathan jordan jorge jose joseph josh
  joshua juan julia julian julie jun justin karen kate katherine katie keith kelly ken kenji kenneth kevin
  khalid kofi kwame kyle lars laura lauren layla leah leila lena leo liam lily linda lisa logan louis luca
  lucas lucia lucy luis luke manuel marco marcus margaret maria marie mario mark marta martin mary maryam
  mateo matt matthew max maya megan mehmet mei melissa mia michael michelle miguel mike min ming minh
  mohamed mohammad mohammed monica muhammad mustafa nadia nancy naomi natalia natalie nathan neha nicholas
  nick nicolas nicole nina noah nora olga oliver olivia omar oscar owen pablo patricia patrick paul paula
  pedro peter philip pierre piotr pooja priya rachel rafael rahul raj ravi rebecca ricardo richard rob
  robert roberto rohan rosa ruth ryan sakura sam samantha samuel sandra sanjay sara sarah scott sean
  sebastian sergei sergio sharon simon sofia sophia sophie stefan stephanie stephen steve steven susan
  takashi teresa theo thomas tim timothy tom tony tyler valentina vanessa victor victoria vikram vincent
  wei will william xin yan yasmin ying yuki yusuf zachary zainab zoe andré chloé inès josé joão lucía maría sofía zoë`.split(
    /\s+/,
  ),
);
