import type { en } from "./en";

export const ja: typeof en = {
  // The frame of a finding
  error: "エラー",
  warning: "注意",
  comma: "、",
  atRow: "{row}行目",
  atRows: "{count}件（{rows}行目）",
  atColumn: "列 {column}",
  foundText: "「{text}」",

  // Files and sheets
  noSource: "{path} にフォルダーもブックもありません。",
  unreadableFile: "ファイルを読み込めません（{reason}）。",
  unsupportedFile: ".xlsx か .csv で保存し直すか、フォルダーの外へ移してください。",
  emptyFile: "ファイルが空です。見出しを入れて保存し直すか、削除してください。",
  fileTooLarge: "ファイルが上限の{limit}MBを超えています。",
  unpackedTooLarge: "ブックの展開後の大きさが上限の{limit}MBを超えています。",
  sheetTooLarge:
    "シートの上限は{rows}行、{columns}列（ブックでは1,000万セル）です。下や右の離れた場所に不要なセルがないか確認してください。",
  cellTooLong: '1つのセルの上限は{limit}文字です。閉じていない " がないか確認してください。',
  rowCount: "このシートには、見出しの下に1件以上、{limit}件以下のデータが必要です。",
  brokenCsv: '{row}行目で始まる " が閉じていません。ファイルが途中で切れている可能性があります。',
  badEncoding:
    "文字化けしています。UTF-8、Shift_JIS、UTF-16以外の文字か、制御文字が含まれています。Excelで開いて直し、.xlsx で保存してください。",
  brokenWorkbook:
    ".xlsx のブックとして読めません。パスワードがあれば解除し、Excelで保存し直してください。",
  whichTab: "ブックに複数のシートがあります。読み込むシートの名前を {name} にしてください。",
  missingSheet: "{name} のシートがありません。この名前のファイルかシートが必要です。",
  sheetTwice: "{other} と同じ役割のシートです。どちらか1つだけを残してください。",
  ignoredSheet: "名前が次のどれでもないため、読み込みません: {names}",
  unnamedExceptions:
    "収集日の例外の一覧のようです。名前を「例外」にするか、別の場所へ移してください。",

  // Headers and rows
  missingColumn: "見出しに {name} の列が必要です。",
  columnTwice: "列 {other} と同じ意味の列です。どちらかの見出しを変えるか、削除してください。",
  ignoredColumns: "次の列は読み込みません: {columns}",
  ignoredRemark: "注記の行とみなし、読み込みません。",
  aboveHeader:
    "{header}行目の見出しより上にあるため、読み込めないデータです。見出しを一番上に移してください。",
  tooManyCells: '見出しよりセルの多い行です。CSVでは、カンマを含む文字を " で囲んでください。',
  extraSeparator:
    'ほかの行より区切りの多い行です。「月,木」のような収集日を " で囲んでいないと、その先の曜日が別の種類のものとして読まれます。',
  formulaError: "数式のエラーか、結果が保存されていない数式です。直してから保存し直してください。",
  struckText:
    "取り消し線を引いた文字も、そのまま掲載されてしまいます。文字を削除するか、取り消し線を外してください。",
  emptyCell: "このセルは入力が必要です。",
  missingKey: "{name} の行と、その右のセルに値が必要です。",
  noUtcOffset:
    "「時差」がないため、アプリは端末の時計に従い、海外にいる住民には別の日が表示されることがあります。日本では「時差」に +09:00 を入力してください。",
  ignoredKey: "自治体シートの項目名ではないため、読み込みません。",
  keyTwice: "{other}行目に別の値があります。どちらか1つにしてください。",
  duplicateId: "{other}行目と同じIDです。別のIDを付けてください。",
  duplicateName:
    "{other}行目と同じ名前です。片方を削除するか、名前を区別するか、それぞれにIDを付けてください。",

  // Values
  badDate: "2026/04/01、20260401、令和8年4月1日 のように、年から始まる日付を入力してください。",
  badDates:
    "2026/04/01 や 2026/12/31〜2027/01/03 のように、年から始まる日付か期間を入力してください。",
  impossibleDate:
    "{date} という日付はありません。1989年から2099年までの日付を、年・月・日の順に入力してください。",
  wrongWeekday: "{day} は{stated}曜日ではなく{actual}曜日です。日付か曜日を直してください。",
  reversedRange: "終わり（{to}）が始まり（{from}）より前です。",
  rangeTooLong: "期間の上限は{limit}日です。年を確認してください。",
  badTime: "8:30 や 8時30分 のように時刻を入力してください。",
  badOffset: "+09:00 のようにUTCとの時差を入力してください。",
  badUrl: "https:// か http:// で始まるアドレスを入力してください。",
  badColor: "#E5533D のように色を入力してください。",
  badChoice: "次のどれかを入力してください: {choices}",
  badRule:
    "月・木曜日、第2・4月曜日、最終金曜日、隔週 2026/04/06、2026/04/01 のような収集日だけを入力してください。収集がなければ「なし」と書き、特別な日は例外シートに書きます。",
  ambiguousRule:
    "「第○」がどの曜日にかかるのか分かりません。「第2火曜日・第2金曜日」か「第2火曜日・毎週金曜日」のように書いてください。",
  weekdayBesideDate:
    "日付の曜日なのか、毎週の収集日なのか分かりません。「2026/04/07(火)」か「2026/04/07・毎週金曜日」のように書いてください。",
  idleRule:
    "曜日だけを書くと毎週の意味になりますが、同じ曜日の一部の日も指定されています。「火曜日」か「隔週 2026/04/07」のように、どちらか一方にしてください。",
  fortnightNeedsDate:
    "隔週には「隔週 2026/04/06」のように最初の収集日が必要です。2か月ごとの収集は、日付を並べてください。",
  becameDate:
    "Excelが日付に変換したようです。列の表示形式を「文字列」にして、「1〜3」のように入力し直してください。",

  // Waste types
  unknownType:
    "この名前のごみの種類はありません。名前を直すか、種類を追加するか、どれかの「別名」にこの文字を加えてください。現在の種類: {known}",
  typeNameTwice: "「{name}」は{other}行目の種類の名前です。1つの名前は1つの種類にだけ使えます。",
  typeWithoutDates:
    "この種類には収集日がありません。収集日程に加えるか、収集方法を「申込制」か「収集しない」にしてください。",
  notCollectedWithDates: "収集方法が「収集しない」ですが、収集日があります。",
  noDeadline:
    "この種類には排出時刻が表示されません。このシートか自治体シートに「排出時刻」を入力してください。",

  // The schedule
  unknownLayout:
    "この形の表は読み込めません。読める形は2つです。(1) 1行が1地区で、「町名」の列と、ごみの種類ごとの収集曜日の列がある表。(2) 1行が1回の収集で、「町名」「収集日」「ごみの種類」の列がある表。日付と地区を縦横に並べた表は、どちらかに書き直してください。",
  swappedHeaders:
    "日付とごみの種類の見出しが入れ替わっています。この列には種類が、列 {other} には日付が入っています。2つの見出しを入れ替えてください。",
  rulesWithoutType:
    "収集日が入っている列ですが、見出しがどのごみの種類にも一致しません。種類を追加するか、どれかの「別名」にこの見出しを加えるか、列を削除してください。週と曜日は1つのセルに書きます。",
  ruleInRemark:
    "備考はカレンダーに反映されません。反映するには、収集日か例外として入力してください。",
  emptyRule:
    "空欄のため、この地区ではこの種類の収集がないことになります。それで正しければ「なし」と入力してください。",
  noType:
    "種類が空欄のため、この日は収集がないことになります。それで正しければ「なし」と入力してください。",
  datesOutside: "カレンダーの期間外の日付は掲載しません。",
  deadlinesDiffer:
    "{other}行目と排出時刻が違います。地区の排出時刻は1つです。種類ごとの時刻は、ごみの種類シートに入力してください。",
  noDistrict: "区が空欄のため、この地区は自治体名の下に表示されます。",
  sameAreaName: "{other}行目と区も名前も同じため、住民が見分けられません。",
  areaInParts:
    "{other}行目と地区名が同じで、読み込まないこの列だけが違うため、両方の収集日が混ざってしまいます。この文字を町名に加えてください。同じ地区であれば、列を削除してください。",
  idOnSomeRows:
    "{other}行目では、この地区にIDがあります。収集日が2つの地区に分かれてしまうため、この地区のすべての行に同じIDを入力してください。",
  unusableId:
    "地区のIDはカレンダーのファイル名になります。このIDは長すぎるか、Windowsで使えない名前です。",
  idsDifferByCase:
    "{other}行目のIDと大文字・小文字しか違わないため、カレンダーのファイルが重なります。どちらかを変えてください。",
  noCollection: "この地区には、カレンダーの期間内に収集日が1日もありません。",
  emptyMonths:
    "この地区には {months} の収集日がなく、アプリに「収集なし」と表示されてしまいます。収集日を加えるか、自治体シートの期間を短くしてください。",
  typeStops:
    "「{type}」は {day} を最後に、カレンダーの終わりまで収集がありません。その後も収集するなら、日付を加えてください。",
  newYearCollection:
    "{day} に収集があります。祝日でも自動では休みにならないため、年末年始の休みは例外シートに入力してください。",

  // Exceptions
  unknownDistrict: "収集日程に「{name}」という区はありません。",
  unknownArea:
    "収集日程に「{name}」という地区はありません（区を指定した場合はその区の中）。地区のIDか、丁目まで含めた名前を入力してください。",
  ambiguousArea:
    "「{name}」に当てはまる地区が複数あります: {areas}。区も指定するか、IDを使ってください。",
  unknownScopeColumn:
    "種類・地区・日付が入っている列ですが、見出しが分かりません。「ごみの種類」「区」「町名」「終了日」「振替日」のどれかにするか、列を削除してください。",
  addNeedsType: "追加する収集には、ごみの種類が必要です。",
  moveNeedsDate: "振替には「振替日」が必要です。",
  newDateWithoutMove:
    "振替日を入力できるのは振替だけです。変更内容を「振替」にするか、このセルを空にしてください。",
  moveLengths: "振り替える日付1つにつき振替日が1つ、全部で{count}日分必要です。",
  moveToSameDay: "振替日が元の日付と同じです。",
  rangeTwice: "終了日を入力する場合、日付の列は1日だけにしてください。",
  exceptionsConflict:
    "この行と{other}行目で、{day} の収集の扱いが食い違います。片方を削除するか、地区と種類を指定した行を加えてください。その日の収集を休止したうえで追加するには、休止の行を上に置きます。",
  collectionStays:
    "{other}行目で {day} に入れた収集は、この行があっても行われます。取りやめるなら、その行を直してください。行うなら、この行をその上に移してください。",
  matchesNothing: "この日付には、該当する収集がありません。日付・種類・地区を確認してください。",
  idleDates: "{dates} には該当する収集がありません。日付を確認してください。",
  cancelsNothing: "この日付はどの地区にも収集がないため、休止になる収集はありません。",
  exceptionOutside: "カレンダーの期間外のため、反映されません。",
  movedOutside: "振替日がカレンダーの期間外のため、住民には表示されません。",
  movedFar: "振替日が元の日付から{days}日より離れています。年と月を確認してください。",

  // Items and FAQs
  severalTypes: "最初の種類をこの品目の分別区分とし、残りは「ほかの分別区分」として表示します。",
  otherTypeUnknown: "ごみの種類の名前ではないため、掲載しません。",
  repeatedItem: "{other}行目と同じ内容のため、1件だけ掲載します。",
  sameItemName:
    "{other}行目の同じ品目と分別区分が違います。見分けるための大きさや材質を加えてください。",
  unknownLink: "「{name}」というIDや名前の、ごみの種類・品目はありません。",
  derivedReadings:
    "{count}件の読みを漢字から推定しました。誤りがあれば「読み」の列に入力してください。",

  // Publishing
  packageTooLarge:
    "データがアプリの上限の{limit}MBを超えます。カレンダーの期間を短くしてください。",
  appWouldRefuse: "このデータはアプリが受け付けません: {reason}",
  foreignOutput:
    "{path} には、ごみカレンダーのものではない package.json があります。別の出力先を指定してください。",
  fileSystem: "ファイルを読み書きできません（{reason}）。",
  noPrevious:
    "出力先に前回のデータがないため、比較できませんでした。地区や日付が減っていても検出できません。",
  previousUnreadable:
    "前回のデータが壊れているため、比較できませんでした。地区や日付が減っていても検出できません。",
  droppedAreas:
    "前回あった地区が{count}件なくなります: {areas}。その地区の住民は通知が止まり、地区を選び直すことになります。名前を変えただけなら、元のIDをID列に入力してください。削除してよければ --allow-dropped-areas を付けてください。",
  droppedDates:
    "前回掲載した {from} から {to} までのカレンダーがなくなります。自治体シートの期間を広げるか、--allow-dropped-dates を付けてください。",
  calendarEndsSoon:
    "カレンダーは {to} で終わります（あと{days}日）。それまでに次の期間を公開してください。",
  calendarEnded: "カレンダーは {to} で終わっています。住民には収集日が表示されません。",
  calendarNotStarted: "カレンダーは {from} から始まります。それまでは収集日が表示されません。",

  // What the commands print
  buildFailed: "エラーが{count}件あります。出力先は変更していません。",
  built: "バージョン {version} を {path} に作成しました。",
  unchanged: "変更はありません。{path} はバージョン {version} のままです。",
  contents:
    "{from}〜{to}: 地区{areas}件、ごみの種類{wasteTypes}件、品目{items}件、よくある質問{faqs}件、お知らせ{notices}件",
  changesHeading: "前回からの変更:",
  changedRange: "期間: 前回は {from}〜{to}",
  changedDays: "収集日: {areas}地区で延べ{count}日を変更（{dates}）",
  noChangedDays: "収集日: 変更なし",
  changedRecords: "{list}: 追加{added}件、削除{removed}件、変更{changed}件",
  areas: "地区",
  wasteTypes: "ごみの種類",
  items: "品目",
  faqs: "よくある質問",
  notices: "お知らせ",
  noPackage: "{path} に package.json がありません。build の出力先を指定してください。",
  packageProblem: "package.json: {reason}",
  badVersionFile: "version.json がないか、バージョン番号が入っていません。",
  versionsDiffer: "version.json は {announced} ですが、package.json は {version} です。",
  missingFeeds: "calendars/ にカレンダーのファイルが{count}件足りません: {files}",
  areasWithoutDays: "次の地区には収集日がなく、未公開と表示されます: {areas}",
  checkPassed: "{path} のバージョン {version} に問題はありません。",
  starterExists: "{path} はすでにあるため、変更していません。",
  starterWritten:
    "{path} を作成しました。記入例を自治体のデータに書き換えてから、build を実行してください。",
  noResults: "該当なし",
  similarItems: "似ている品目",
  serving: "ブラウザーで {url} を開いてください。\n終了するには Ctrl+C を押します。",
  portInUse: "ポート {port} は使用中です。--port で別の番号を指定してください。",
  appNotBuilt: "{path} にアプリがありません。先に npm run build:web を実行してください。",

  // Help
  helpProgram: "表計算のシートから、ごみ収集カレンダーの配信データを作ります。",
  helpLanguage: "メッセージの言語",
  helpInit: "記入例の入ったブックをフォルダーに作る",
  helpBuild: "シートのフォルダーかブックから、公開するファイルを作る",
  helpOut: "出力先のフォルダー（前回と同じ場所）",
  helpAllowAreas: "前回あった地区がなくなっても作成する",
  helpAllowDates: "今日以降の日付がカレンダーからなくなっても作成する",
  helpCheck: "出力したフォルダーを検査する",
  helpSearch: "標準入力の各行を、アプリと同じ方法で検索する",
  helpFaq: "分別辞典ではなく、よくある質問を検索する",
  helpJson: "結果を1行ずつJSONで出力する",
  helpPreview: "出力したフォルダー（省略時はサンプル）をアプリで表示する",
  helpPort: "使用するポート番号",
  badPort: "0から65535までの数を指定してください。",
};
