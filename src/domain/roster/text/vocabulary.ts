function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.join(' ').split(/\s+/));
}

// Words that are also common names (Baker, Page, Young, May, An, To) are left
// out of these lists.
const FUNCTION_WORDS = `about all and are at by for from in into is it me not of off
  on or our out that the this us we what who with you your`;

const INTERFACE_WORDS = `accept account activity add agenda alerts announcement
  app apply assignment audio back browse calendar call camera cancel channel chat
  close comment connect connection contact continue copy create dashboard delete
  detail directory discover done download edit email end event explore export
  favorite favourite feed file filter find folder follow follower following full
  gallery general grade help home inbox info invite join leave less list load log
  login logout menu message module more mute name network new next note
  notification open option other overview phone photo post previous print privacy
  profile recent record recording remove reply request result roster save schedule
  screen search select send setting share sheet show sign sign-up sort start
  status stop syllabus title today tomorrow tool total unknown unmute untitled
  update video view yesterday chart document draft drive feedback history
  item job library notice report saved skip starred task term thread`;

const STATUS_WORDS = `absent accepted active attending available away busy
  confirmed declined going idle invited joined maybe meeting offline online
  pending present registered suggested waiting`;

const ROLE_WORDS = `accountant admin administrator adviser advisor alumni analyst
  architect assistant associate attendee author candidate captain ceo cfo chair
  chief co-founder co-host coach colleague consultant coo coordinator counsel cto
  designer developer director editor employee engineer executive faculty fellow
  founder freshman friend graduate guest host instructor intern junior keynote
  lead leader lecturer manager member mentor moderator nurse officer organiser
  organizer owner panelist participant partner people president principal producer
  professor recruiter researcher scientist secretary senior sophomore speaker
  specialist staff student supervisor teacher treasurer tutor undergraduate vice
  volunteer vp writer`;

const ORGANISATION_WORDS = `academy agency bank board business center centre city
  class club college committee community company conference corp corporation
  course customer data department design division engineering finance foundation
  global group health hospital hr inc institute international lab legal llc ltd
  management marketing media office operations product program programme project
  research resources room sales school science section service session society
  software solutions studio summit support systems table team technologies
  technology university ventures workshop year`;

/** Lower-case English words that label a screen, a role or an organisation. */
export const LABEL_WORDS = createWordSet(
  FUNCTION_WORDS,
  INTERFACE_WORDS,
  STATUS_WORDS,
  ROLE_WORDS,
  ORGANISATION_WORDS,
);

/** Lower-case English words of buttons and presence indicators. */
export const CONTROL_WORDS = createWordSet(INTERFACE_WORDS, STATUS_WORDS);

/** Endings of English abstract nouns and occupations, which few names have. */
export const COMMON_NOUN_ENDING =
  /...(tions?|ments?|ology|ics|ity|ware|ship|ness|ogist)$/;

/** Lower-case words inside a family name. */
export const NAME_PARTICLES = createWordSet(
  `al ap bin binti bint da das de del della den der di dos du e el ibn la las le
  los st. ten ter van von y zu`,
);

/** Degrees and licences, in lower case and without full stops. */
export const CREDENTIALS = createWordSet(
  `ba bsc bsn cfa cpa dds dphil dvm edd esq facs frcs jd lcsw llm mba md med mfa
  mph msc msn msw np pe pharmd phd pmp psyd rn`,
);

export const GENERATION_SUFFIX = /^(Jr|Sr|II|III|IV)\.?$/;

/** Common Chinese family names: simplified forms, then differing traditional forms. */
export const CHINESE_SURNAMES: ReadonlySet<string> = new Set(
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林高罗郑梁谢宋唐许韩邓冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖石金韦贾夏付傅方邹熊白孟秦邱侯江尹薛闫阎段雷龙黎史陶贺毛郝顾龚邵万覃武钱戴严欧莫孔向常汤康易乔赖文施洪辛柯庄温牛樊葛邢安齐伍庞颜倪聂章鲁岳翟殷詹申耿关兰焦俞左柳甘祝包宁尚符舒阮纪梅童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游靳管柴蒙鲍华喻祁蒲房滕屈饶解牟艾尤阳时穆农司卓古吉缪简车项连芦麦褚娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂佟应臧闵苟邬边卞姬仇栾隋商刁沙荣巫寇桑郎甄丛仲虞敖巩佘池查麻苑迟邝官封谈匡鞠惠荆乐冀郁胥南储栗燕楚鄢劳奚皮萧诸慕区' +
    '張劉陳楊黃趙吳孫馬羅鄭謝許韓鄧馮蔣葉蘇呂盧鍾鐘譚陸韋賈鄒閻龍賀顧龔萬錢嚴歐湯喬賴莊溫齊龐顏聶魯關蘭寧紀畢單駱藍鮑華饒繆簡車項連麥婁竇費衛應鄔邊榮鄺談樂蕭諸區塗',
);

export const CHINESE_COMPOUND_SURNAME =
  /^([欧歐][阳陽]|司[马馬徒]|上官|[诸諸]葛|[东東]方|皇甫|令狐|慕容|夏侯|[张張][简簡]|范姜)/;

/** Chinese words for a screen, a role or an organisation, in both scripts. */
export const CHINESE_LABEL =
  /[部组組室处處科课課系队隊会會局院所厂廠班级級员員师師表单單]$|公司|中心|大[学學]|[经經]理|[总總][监監裁]|主[任管持席]|董事|助理|教授|[顾顧][问問]|管理|[负負][责責]|成[员員]|搜[索尋]|全部|更多|查看|添加|[关關][注闭閉]|[设設][置定]|[联聯][系絡]|通[讯訊知]|消息|文[件档檔]|姓名|在[线線]|[离離][线線]|常用|[应應]用|[项項]目|金融|高[级級]|安全|商[务務]|完成|取消|返回|[时時][间間]/;

export const GIVEN_NAME_HEADER =
  /^((first|given|preferred) ?(names?)?|forenames?|名字?)$/i;

export const FAMILY_NAME_HEADER =
  /^((last|family) ?(names?)?|surnames?|姓氏?)$/i;

export const FULL_NAME_HEADER =
  /^(((full|display|student|employee|member) )?names?|student|attendee|participant|姓名)$/i;
